import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Artwork } from '@/components/Artwork';
import { LiveProgressBar } from '@/components/ProgressBar';
import { RecordingIndicator } from '@/components/RecordingIndicator';
import { SelectableRow } from '@/components/SelectableRow';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { type EpgEvent, isRunning } from '@/models/epgEvent';
import { createExcerpt, splitAtMatch } from '@/models/searchText';
import { selectChannel } from '@/store/channels/selectors';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { selectEventRecording } from '@/store/recordings/selectors';
import { sizes, spacing, THUMBNAIL_SIZE } from '@/themes';
import { formatTitle } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

import { HighlightedText } from './HighlightedText';

export const RESULT_ROW_HEIGHT = 80;

interface ResultRowProps {
  event: EpgEvent;
  searchText: string;
  isSelected: boolean;
  onPress: (event: EpgEvent) => void;
}

export const ResultRow = memo(function ResultRow({
  event,
  searchText,
  isSelected,
  onPress,
}: ResultRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime, formatTimeRange } = useFormatters();
  const channel = useAppSelector(state => selectChannel(state, event.channelUuid));
  const recordingStatus = useAppSelector(state => selectEventRecording(state, event)?.status);
  const isLive = useAppSelector(state => isRunning(event, selectNowSeconds(state)));
  const title = formatTitle(event);
  const excerpt = findExcerpt(event, searchText);
  const details = excerpt ?? (joinDetails(event.episode, event.subtitle) || event.description);
  const recordingLabel =
    (recordingStatus === 'scheduled' || recordingStatus === 'recording') && t(recordingStatus);
  return (
    <SelectableRow isSelected={isSelected}>
      <Touchable
        label={joinDetails(title, formatDayAndTime(event.start), channel?.name, recordingLabel)}
        accessibilityHint={details}
        aria-selected={isSelected}
        feedback="highlight"
        onPress={() => onPress(event)}
        style={styles.row}
      >
        <Artwork
          programme={event}
          channel={channel}
          footer={isLive && <LiveProgressBar range={event} />}
          style={styles.thumbnail}
        />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <HighlightedText
              text={title}
              searchText={searchText}
              variant="rowTitle"
              numberOfLines={2}
              style={styles.title}
            />
            <RecordingIndicator status={recordingStatus} />
          </View>
          <AppText variant="caption" color="textBody" isTabular numberOfLines={2}>
            {joinDetails(formatTimeRange(event), channel?.name)}
          </AppText>
          {details ? (
            <HighlightedText
              text={details}
              searchText={excerpt ? searchText : ''}
              variant="caption"
              color="textMuted"
              numberOfLines={1}
            />
          ) : null}
        </View>
      </Touchable>
    </SelectableRow>
  );
});

/** Returns the matching part of the subtitle or description, unless the title matches. */
function findExcerpt(event: EpgEvent, searchText: string): string | undefined {
  return splitAtMatch(event.title, searchText)
    ? undefined
    : createExcerpt(joinDetails(event.subtitle, event.description), searchText);
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: RESULT_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  thumbnail: { width: THUMBNAIL_SIZE.width, borderRadius: sizes.radius },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
