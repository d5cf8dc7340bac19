import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PADDING_CHOICES_MINUTES } from '@/configs/recordings';
import { SECONDS_PER_MINUTE } from '@/configs/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useSagaCommand } from '@/hooks/useSagaCommand';
import { useAppSelector } from '@/hooks/useStore';
import { isUpcoming, type Recording, type RecordingPadding } from '@/models/recording';
import { applyPadding } from '@/models/recordingOverlap';
import { selectIsOffline } from '@/store/connection/selectors';
import { savePadding } from '@/store/recordings/commands';
import { selectHasCapability } from '@/store/servers/selectors';
import { colors, sizes, spacing } from '@/themes';
import { formatDuration } from '@/utils/formatters';

import { AppText } from '../AppText';
import { useDialogs } from '../dialogs/DialogProvider';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { showToast } from '../Toast';

const SIDE_ICONS = {
  startEarlyMinutes: 'arrow-left-to-line',
  endLateMinutes: 'arrow-right-to-line',
} as const;

export function PaddingOptions({ recording }: { recording: Recording }): ReactNode {
  const hasPadding = useAppSelector(state => selectHasCapability(state, 'recordingPadding'));
  if (!hasPadding || !isUpcoming(recording)) {
    return null;
  }
  return (
    <View style={styles.panel}>
      {recording.status === 'scheduled' && (
        <PaddingRow recording={recording} side="startEarlyMinutes" />
      )}
      <PaddingRow recording={recording} side="endLateMinutes" />
    </View>
  );
}

interface PaddingRowProps {
  recording: Recording;
  side: keyof RecordingPadding;
}

function PaddingRow({ recording, side }: PaddingRowProps): ReactNode {
  const { t } = useTranslation('recordings');
  const dialogs = useDialogs();
  const { formatTimeRange } = useFormatters();
  const isOffline = useAppSelector(selectIsOffline);
  const { run, isPending } = useSagaCommand(savePadding);
  const currentMinutes = recording.padding[side];
  const title = t(`padding.${side}.title`);
  const value = currentMinutes > 0 ? formatMinutes(currentMinutes) : t('padding.none');

  async function chooseMinutes(): Promise<void> {
    const minutes = await dialogs.choose({
      title,
      message: t(`padding.${side}.message`),
      options: PADDING_CHOICES_MINUTES[side].map(choice => ({
        value: choice,
        title: choice > 0 ? formatMinutes(choice) : t('padding.serverDefault'),
        isChecked: choice === currentMinutes,
      })),
    });
    if (minutes === undefined) {
      return;
    }
    const result = await run(recording.uuid, { ...recording.padding, [side]: minutes });
    if (result.status === 'succeeded') {
      const time = formatTimeRange(applyPadding(result.value, result.value.padding));
      const message = t('padding.recordsBetween', { time });
      showToast({ tone: 'success', title: t('padding.saved'), message });
    }
  }

  return (
    <ListRow
      icon={SIDE_ICONS[side]}
      title={title}
      aria-valuetext={value}
      disabled={isOffline}
      isPending={isPending}
      onPress={isPending ? undefined : chooseMinutes}
      trailing={
        <View style={styles.value}>
          <AppText color="textMuted">{value}</AppText>
          <Icon name="chevron-right" size={18} color="textMuted" />
        </View>
      }
    />
  );
}

function formatMinutes(minutes: number): string {
  return formatDuration(minutes * SECONDS_PER_MINUTE);
}

const styles = StyleSheet.create({
  panel: { borderRadius: sizes.radius, backgroundColor: colors.surface },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
