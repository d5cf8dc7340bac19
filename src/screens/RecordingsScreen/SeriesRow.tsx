import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExpandChevron } from '@/components/ExpandChevron';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { getWatchStatus, type Recording } from '@/models/recording';
import { selectChannel } from '@/store/channels/selectors';
import { selectWatchState } from '@/store/recordings/selectors';
import { spacing } from '@/themes';
import { formatTitle } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

import { RowFrame } from './RowFrame';

interface SeriesRowProps {
  /** Newest first. */
  recordings: Recording[];
  isExpanded: boolean;
  onPress: () => void;
}

/** The finished recordings of one title. */
export function SeriesRow({ recordings, isExpanded, onPress }: SeriesRowProps): ReactNode {
  const { t } = useTranslation('recordings');
  const { formatBytes } = useFormatters();
  const [newest] = recordings;
  const channel = useAppSelector(state => newest && selectChannel(state, newest.channelUuid));
  const newCount = useAppSelector(
    state =>
      recordings.filter(({ uuid }) => getWatchStatus(selectWatchState(state, uuid)) === 'new')
        .length,
  );
  if (!newest) {
    return null;
  }

  const title = formatTitle(newest);
  const totalBytes = recordings.reduce((sum, { filesize = 0 }) => sum + filesize, 0);
  const countText = t('series.recordingCount', { count: recordings.length });
  return (
    <RowFrame
      label={`${title}, ${countText}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      artwork={{ programme: newest, channel: channel ?? { name: newest.channelName } }}
      title={title}
      caption={joinDetails(countText, formatBytes(totalBytes))}
      trailing={<ExpandChevron isExpanded={isExpanded} />}
      statusLine={
        newCount > 0
          ? { status: t('series.newCount', { count: newCount }), statusColor: 'accent' }
          : undefined
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.md },
});
