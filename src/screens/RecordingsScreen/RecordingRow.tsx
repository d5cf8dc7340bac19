import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useRecordingArtwork } from '@/components/recording/useRecordingArtwork';
import { RecordingIndicator } from '@/components/RecordingIndicator';
import { SelectableRow } from '@/components/SelectableRow';
import { useRecordingActions } from '@/hooks/recording/useRecordingActions';
import { useAppSelector } from '@/hooks/useStore';
import { isPlayable, type Recording } from '@/models/recording';
import type { RecordingRowContext } from '@/models/recordingSections';
import { selectIsOffline } from '@/store/connection/selectors';
import { spacing } from '@/themes';
import { joinDetails } from '@/utils/text';

import { RecordingMenuButton } from './RecordingMenuButton';
import { RowFrame } from './RowFrame';
import { useRowText } from './useRowText';

interface RecordingRowProps {
  recording: Recording;
  context: RecordingRowContext;
  isSelected: boolean;
  /** Present beside a detail pane, where a tap selects and a button of its own plays. */
  onSelect: ((uuid: string) => void) | undefined;
}

export const RecordingRow = memo(function RecordingRow({
  recording,
  context,
  isSelected,
  onSelect,
}: RecordingRowProps): ReactNode {
  const { t } = useTranslation('recordings');
  const { play, openDetail } = useRecordingActions(recording.uuid);
  const isOffline = useAppSelector(selectIsOffline);
  const artwork = useRecordingArtwork(recording);
  const { name, title, caption, statusLine } = useRowText(recording, context);
  const playLabel = t('play.named', { title: name });
  const playsOnPress = !onSelect && !isOffline && recording.status === 'completed';

  function handlePress(): void {
    if (onSelect) {
      onSelect(recording.uuid);
    } else if (playsOnPress) {
      play();
    } else {
      openDetail();
    }
  }

  return (
    <SelectableRow isSelected={isSelected}>
      <RowFrame
        label={playsOnPress ? playLabel : name}
        accessibilityHint={joinDetails(caption, statusLine.details, statusLine.status)}
        aria-selected={onSelect && isSelected}
        onPress={handlePress}
        artwork={{ ...artwork, style: context === 'episode' && styles.episodeThumbnail }}
        title={title}
        indicator={<RecordingIndicator status={recording.status} />}
        caption={caption}
        statusLine={statusLine}
      />
      {onSelect && isPlayable(recording) ? (
        <IconButton
          icon="play"
          size={20}
          label={playLabel}
          disabled={isOffline}
          onPress={() => play()}
        />
      ) : (
        // The key keeps a pending state from passing to the next recording of a recycled row.
        <RecordingMenuButton key={recording.uuid} recording={recording} name={name} />
      )}
    </SelectableRow>
  );
});

const styles = StyleSheet.create({
  episodeThumbnail: { width: 96, height: 54, marginLeft: spacing.lg },
});
