import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useEventQuery } from '@/hooks/useEventQuery';
import { useAppSelector } from '@/hooks/useStore';
import type { EpgEvent } from '@/models/epgEvent';
import type { EventQuery } from '@/models/eventQuery';
import { type Airing, listOtherAirings } from '@/models/otherAirings';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { sizes, spacing } from '@/themes';
import { describeFailure } from '@/utils/describeFailure';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { SkeletonRows } from '../SkeletonRows';
import { AIRING_ROW_HEIGHT, AiringRow } from './AiringRow';

const INITIAL_ROW_COUNT = 5;

/** The rows are not virtualized, so they are added in pages. */
const PAGE_ROW_COUNT = 20;

interface OtherAiringsProps {
  /** The event or recording on screen. */
  current: Airing;
  renderAction: (event: EpgEvent) => ReactNode;
}

/** A section of a scrolling screen, with the screen gutter. Nothing is drawn without a title. */
export function OtherAirings(props: OtherAiringsProps): ReactNode {
  const { t } = useTranslation('events');
  const { title } = props.current;
  if (title.trim() === '') {
    return null;
  }
  return (
    <View>
      <AppText role="heading" variant="heading" style={styles.heading}>
        {t('otherAirings.title')}
      </AppText>
      <AiringList key={title} {...props} />
    </View>
  );
}

function AiringList({ current, renderAction }: OtherAiringsProps): ReactNode {
  const { t } = useTranslation(['events', 'common']);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { title } = current;
  const query = useMemo<EventQuery>(() => ({ kind: 'airings', title }), [title]);
  const { result, failure, refresh } = useEventQuery(query);
  const airings = useAppSelector(
    state => listOtherAirings(current, result?.events ?? [], selectNowSeconds(state)),
    shallowEqual,
  );

  if (!result) {
    return failure ? (
      <Notice
        tone="error"
        {...describeFailure(failure)}
        action={{ title: t('common:retry'), onPress: refresh }}
        style={styles.block}
      />
    ) : (
      <SkeletonRows rowCount={3} rowHeight={AIRING_ROW_HEIGHT} />
    );
  }
  if (airings.length === 0) {
    return (
      <AppText color="textMuted" style={styles.block}>
        {t(result.isFromCache ? 'otherAirings.noneCached' : 'otherAirings.none')}
      </AppText>
    );
  }

  const visibleAirings = airings.slice(0, rowCount);
  const hiddenCount = airings.length - visibleAirings.length;
  return (
    <>
      <View role="list" aria-label={t('otherAirings.title')}>
        {visibleAirings.map(event => (
          <AiringRow key={event.eventId} event={event}>
            {renderAction(event)}
          </AiringRow>
        ))}
      </View>
      {hiddenCount > 0 && (
        <Button
          title={t('otherAirings.showMore', { rowCount: Math.min(hiddenCount, PAGE_ROW_COUNT) })}
          icon="chevron-down"
          variant="plain"
          isSmall
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          style={styles.block}
        />
      )}
      {hiddenCount === 0 && (result.isFromCache || result.isTruncated) && (
        <AppText variant="caption" color="textMuted" style={styles.block}>
          {t(result.isFromCache ? 'otherAirings.cached' : 'otherAirings.truncated')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: sizes.gutter, paddingTop: spacing.xl, paddingBottom: spacing.xs },
  block: { marginHorizontal: sizes.gutter, marginTop: spacing.sm },
});
