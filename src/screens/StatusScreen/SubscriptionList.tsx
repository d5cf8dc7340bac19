import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChannelLogo } from '@/components/ChannelLogo';
import { Icon } from '@/components/Icon';
import { RecordingIndicator } from '@/components/RecordingIndicator';
import { SkeletonRows } from '@/components/SkeletonRows';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import type { Subscription } from '@/models/serverStatus';
import { selectChannels } from '@/store/channels/selectors';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { colors, sizes, spacing } from '@/themes';
import { formatDuration, formatTitle } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

import { SectionMessage } from './SectionMessage';

const LOGO_SIZE = { width: 64, height: 48 };

interface SubscriptionListProps {
  /** Undefined while it is loading. */
  subscriptions: Subscription[] | undefined;
}

export function SubscriptionList({ subscriptions }: SubscriptionListProps): ReactNode {
  const { t } = useTranslation('status');
  if (!subscriptions) {
    return <SkeletonRows rowCount={1} rowHeight={64} leadingSize={LOGO_SIZE} />;
  }
  if (subscriptions.length === 0) {
    return (
      <SectionMessage
        icon="tv"
        title={t('streams.emptyTitle')}
        message={t('streams.emptyMessage')}
      />
    );
  }
  return subscriptions.map(subscription => (
    <SubscriptionRow key={subscription.id} subscription={subscription} />
  ));
}

function SubscriptionRow({ subscription }: { subscription: Subscription }): ReactNode {
  const { t } = useTranslation('status');
  const { formatBitRate } = useFormatters();
  const { kind, channelName, start, bitsPerSecond, errorCount, hasSignal } = subscription;
  const channel = useAppSelector(state =>
    selectChannels(state).find(({ name }) => name === channelName),
  );
  // The clock ticks less often than the poll, so a new subscription can start after it.
  const duration = useAppSelector(state =>
    formatDuration(Math.max(selectNowSeconds(state) - start, 1)),
  );
  const problems = joinDetails(
    !hasSignal && t('streams.noSignal'),
    errorCount > 0 && t('streams.errors', { count: errorCount }),
  );
  const source = joinDetails(
    bitsPerSecond !== undefined && formatBitRate(bitsPerSecond),
    kind === 'recording' && channelName,
    subscription.username,
    subscription.hostname,
    subscription.client,
  );
  return (
    <View accessible style={styles.row}>
      {channelName === undefined ? (
        <View style={styles.iconTile}>
          <Icon name="radio-tower" color="textMuted" />
        </View>
      ) : (
        <ChannelLogo channel={channel ?? { name: channelName }} width={LOGO_SIZE.width} />
      )}
      <View style={styles.details}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {formatSubscriptionTitle(subscription, t)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {`${joinDetails(t(`streams.kinds.${kind}`), duration)} · `}
          <AppText variant="caption" color={problems ? 'warning' : 'textMuted'}>
            {problems || t('streams.noErrors')}
          </AppText>
        </AppText>
        {source !== '' && (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {source}
          </AppText>
        )}
      </View>
      {kind === 'recording' && <RecordingIndicator status="recording" />}
    </View>
  );
}

function formatSubscriptionTitle(
  { kind, title, channelName }: Subscription,
  t: TFunction<'status'>,
): string {
  if (kind === 'recording') {
    return formatTitle({ title });
  }
  if (kind === 'viewer') {
    return channelName ?? t('streams.wholeMux');
  }
  switch (title) {
    case 'epggrab':
      return t('streams.guideTask');
    case 'scan':
      return t('streams.scanTask');
    default:
      return channelName ?? title;
  }
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 6,
  },
  iconTile: {
    ...LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    backgroundColor: colors.surfaceRaised,
  },
  details: { flex: 1 },
});
