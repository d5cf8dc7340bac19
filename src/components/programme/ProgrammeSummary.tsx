import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { EpgEvent } from '@/models/epgEvent';
import { sizes, spacing, type TextVariant } from '@/themes';
import { formatTitle } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

import { AppText } from '../AppText';

/** A longer title gets the next smaller text style, so that the actions stay near the top. */
const MAX_LARGE_TITLE_LENGTH = 60;

interface ProgrammeSummaryProps {
  /** An event or a recording. */
  programme: Pick<EpgEvent, 'title' | 'episode' | 'subtitle' | 'description'>;
  overline: ReactNode;
  actions: ReactNode;
}

/** The text and the actions of a programme, with the screen gutter. `children` follow the text. */
export function ProgrammeSummary({
  programme,
  overline,
  actions,
  children,
}: PropsWithChildren<ProgrammeSummaryProps>): ReactNode {
  const { isCompact, isShort, hasLargeText } = useBreakpoint();
  const title = formatTitle(programme);
  const isLongTitle = hasLargeText || title.length > MAX_LARGE_TITLE_LENGTH;
  const episode = joinDetails(programme.episode, programme.subtitle);
  return (
    <View style={styles.summary}>
      <View style={styles.titles}>
        {overline}
        <AppText
          role="heading"
          variant={getTitleVariant(isLongTitle, isCompact || isShort)}
          selectable
        >
          {title}
        </AppText>
        {episode !== '' && <AppText color="textMuted">{episode}</AppText>}
      </View>
      {actions}
      {programme.description ? (
        <AppText color="textBody" selectable>
          {programme.description}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

function getTitleVariant(isLongTitle: boolean, isPhone: boolean): TextVariant {
  if (isLongTitle) {
    return isPhone ? 'heading' : 'title';
  }
  return isPhone ? 'title' : 'display';
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, padding: sizes.gutter, paddingBottom: spacing.md },
  titles: { gap: 6 },
});
