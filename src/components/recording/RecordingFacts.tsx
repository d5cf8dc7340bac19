import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useRecordingActions } from '@/hooks/recording/useRecordingActions';
import { useAppSelector } from '@/hooks/useStore';
import { getWatchStatus, isPlayable, isUpcoming, type Recording } from '@/models/recording';
import { applyPadding } from '@/models/recordingOverlap';
import { selectIsOffline } from '@/store/connection/selectors';
import {
  selectSeriesRules,
  selectRecordedSeconds,
  selectWatchState,
} from '@/store/recordings/selectors';
import { colors, sizes, spacing } from '@/themes';
import { describeWatchState } from '@/utils/describeRecording';
import { formatDuration } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

import { AppText } from '../AppText';
import { Button } from '../Button';

export function RecordingFacts({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation('recordings');
  const { formatBytes, formatTimeRange } = useFormatters();
  const { filesize, fileExtension, error } = recording;
  const range = applyPadding(recording, recording.padding);
  const rule = useAppSelector(state =>
    selectSeriesRules(state).find(({ uuid }) => uuid === recording.seriesRuleUuid),
  );
  return (
    <View style={styles.facts}>
      {isPlayable(recording) && !isUpcoming(recording) && <WatchFact recording={recording} />}
      <Fact
        name={t('detail.time')}
        value={joinDetails(formatTimeRange(range), formatDuration(range.stop - range.start))}
      />
      {filesize !== undefined && (
        <Fact
          name={t('detail.size')}
          value={joinDetails(formatBytes(filesize), fileExtension?.toUpperCase())}
        />
      )}
      {rule && <Fact name={t('series.badge')} value={rule.title} />}
      {error ? <Fact name={t('detail.serverMessage')} value={error} /> : null}
    </View>
  );
}

function WatchFact({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation('recordings');
  const { markWatched } = useRecordingActions(recording.uuid);
  const watchState = useAppSelector(state => selectWatchState(state, recording.uuid));
  const recordedSeconds = useAppSelector(state => selectRecordedSeconds(state, recording));
  const isOffline = useAppSelector(selectIsOffline);
  const isWatched = getWatchStatus(watchState) === 'watched';
  return (
    <Fact name={t('detail.status')} value={describeWatchState(watchState, recordedSeconds)}>
      <Button
        title={t(isWatched ? 'watchStatus.markUnwatched' : 'watchStatus.markWatched')}
        icon={isWatched ? 'eye-off' : 'eye'}
        isSmall
        disabled={isOffline}
        onPress={() => markWatched(!isWatched)}
        style={styles.button}
      />
    </Fact>
  );
}

function Fact({
  name,
  value,
  children,
}: PropsWithChildren<{ name: string; value: string }>): ReactNode {
  return (
    <View style={styles.fact}>
      <View accessible style={styles.text}>
        <AppText variant="caption" color="textMuted">
          {name}
        </AppText>
        <AppText>{value}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { borderTopWidth: 1, borderTopColor: colors.divider },
  fact: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  text: { flex: 1 },
  button: { maxWidth: '60%' },
});
