import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import type { EpgEvent } from '@/models/epgEvent';
import type { PlannedRecording, Recording } from '@/models/recording';
import { selectChannel } from '@/store/channels/selectors';
import type { OverlapCheck } from '@/store/recordings/checkOverlaps';
import { colors, sizes, spacing } from '@/themes';
import { describePadding } from '@/utils/describeRecording';
import { formatTitle } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

import { AppText } from '../AppText';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { RecordingIndicator } from '../RecordingIndicator';
import { SectionLabel } from '../SectionLabel';

interface OverlapDialogProps<Planned> {
  event: Planned;
  check: OverlapCheck;
  /** Receives the airing to record. */
  onClose: (airing?: Planned | EpgEvent) => void;
}

/** Informs and does not block, because the app cannot know how many tuners are free. */
export function OverlapDialog<Planned extends PlannedRecording>({
  event,
  check: { overlaps, freeAiring },
  onClose,
}: OverlapDialogProps<Planned>): ReactNode {
  const { t } = useTranslation('recordings');
  const { formatTime } = useFormatters();
  return (
    <ConfirmDialog
      confirmation={{
        title: t('overlap.title', { count: overlaps.length }),
        message: t('overlap.message', {
          title: formatTitle(event),
          start: formatTime(event.start),
          stop: formatTime(event.stop),
        }),
        confirmLabel: t('overlap.recordAnyway'),
      }}
      onAnswer={isConfirmed => onClose(isConfirmed ? event : undefined)}
    >
      {overlaps.map(recording => (
        <OverlapRow key={recording.uuid} recording={recording} />
      ))}
      {freeAiring && <Suggestion airing={freeAiring} onPress={() => onClose(freeAiring)} />}
    </ConfirmDialog>
  );
}

function OverlapRow({ recording }: { recording: Recording }): ReactNode {
  const { formatTimeRange } = useFormatters();
  return (
    <View accessible style={styles.row}>
      <View style={styles.indicator}>
        <RecordingIndicator status={recording.status} />
      </View>
      <View style={styles.text}>
        <AppText variant="rowTitle">{formatTitle(recording)}</AppText>
        <AppText variant="caption" color="textMuted" isTabular>
          {joinDetails(
            recording.channelName,
            formatTimeRange(recording),
            describePadding(recording.padding),
          )}
        </AppText>
      </View>
    </View>
  );
}

function Suggestion({ airing, onPress }: { airing: EpgEvent; onPress: () => void }): ReactNode {
  const { t } = useTranslation('recordings');
  const { formatDayAndTime } = useFormatters();
  const channelName = useAppSelector(state => selectChannel(state, airing.channelUuid)?.name);
  return (
    <>
      <SectionLabel title={t('overlap.suggestion')} />
      <ListRow
        icon="calendar-check"
        title={t('overlap.recordInstead')}
        caption={joinDetails(formatDayAndTime(airing.start), channelName)}
        trailing={<Icon name="chevron-right" size={18} color="textMuted" />}
        onPress={onPress}
        style={styles.suggestion}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  indicator: { width: spacing.lg, alignItems: 'center' },
  text: { flex: 1 },
  suggestion: {
    marginHorizontal: sizes.gutter,
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: sizes.radius,
  },
});
