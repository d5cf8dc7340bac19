import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ExpandChevron } from '@/components/ExpandChevron';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useSeriesRuleDeletion } from '@/hooks/recording/useSeriesRuleDeletion';
import { useAppSelector } from '@/hooks/useStore';
import { countScheduledByRule, type SeriesRule } from '@/models/recording';
import { selectChannel } from '@/store/channels/selectors';
import { selectIsOffline } from '@/store/connection/selectors';
import { selectSeriesRules, selectUpcomingRecordings } from '@/store/recordings/selectors';
import { colors, sizes, spacing } from '@/themes';
import { formatTitle } from '@/utils/formatters';
import { compareTexts, createWordMatcher, joinDetails, normalizeSearchText } from '@/utils/text';

/** The rules start collapsed, so that the next recordings stay on the first screen. */
export function SeriesRules({ filterText }: { filterText: string }): ReactNode {
  const { t } = useTranslation('recordings');
  const [isExpanded, setIsExpanded] = useState(false);
  const matchWords = createWordMatcher(filterText);
  const rules = useAppSelector(selectSeriesRules)
    .filter(rule => matchWords(normalizeSearchText(rule.title)))
    .sort((first, second) => compareTexts(first.title, second.title));
  if (rules.length === 0) {
    return null;
  }
  return (
    <View style={styles.panel}>
      <ListRow
        icon="repeat"
        title={t('series.rules')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
        trailing={
          <View style={styles.count}>
            <AppText color="textMuted">{rules.length}</AppText>
            <ExpandChevron isExpanded={isExpanded} />
          </View>
        }
      />
      {isExpanded && rules.map(rule => <RuleRow key={rule.uuid} rule={rule} />)}
    </View>
  );
}

function RuleRow({ rule }: { rule: SeriesRule }): ReactNode {
  const { t } = useTranslation('recordings');
  const { deleteRule, isPending } = useSeriesRuleDeletion();
  const isOffline = useAppSelector(selectIsOffline);
  const channelName = useAppSelector(state =>
    rule.channelUuid ? selectChannel(state, rule.channelUuid)?.name : t('series.anyChannel'),
  );
  const count = useAppSelector(state =>
    countScheduledByRule(selectUpcomingRecordings(state), rule.uuid),
  );
  const title = formatTitle(rule);
  return (
    <View style={styles.rule}>
      <View accessible style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails(
            channelName,
            rule.isEnabled ? t('series.scheduledCount', { count }) : t('series.paused'),
          )}
        </AppText>
      </View>
      <IconButton
        icon="trash-2"
        size={19}
        color="textMuted"
        label={t('series.deleteNamed', { title })}
        disabled={isOffline}
        isPending={isPending}
        onPress={() => deleteRule(rule)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: sizes.gutter,
    marginTop: spacing.lg,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  toggle: { minHeight: sizes.control, gap: spacing.md },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rule: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.gutter,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceActive,
  },
  text: { flex: 1 },
});
