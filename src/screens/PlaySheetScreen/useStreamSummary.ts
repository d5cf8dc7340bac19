import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ArtworkProps } from '@/components/Artwork';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowAndNextWindow } from '@/hooks/useGuideWindow';
import { useAppSelector } from '@/hooks/useStore';
import { calculateProgress } from '@/models/epgEvent';
import type { StreamTarget } from '@/models/stream';
import { selectChannel } from '@/store/channels/selectors';
import { selectCurrentEvent, selectIsCurrentBlockLoaded } from '@/store/guide/selectors';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { selectMux } from '@/store/muxes/selectors';
import {
  selectRecordedSeconds,
  selectRecording,
  selectWatchState,
} from '@/store/recordings/selectors';
import { formatMuxTitle } from '@/utils/formatMuxTitle';
import { formatDuration, formatTitle } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

export interface StreamSummary {
  heading: string;
  caption: string;
  /** For another app or device. A channel's title is its name, which a new programme does not change. */
  streamTitle: string;
  /** Absent for a mux. */
  artwork?: Pick<ArtworkProps, 'programme' | 'channel'>;
  /** From 0 to 1. */
  progress?: number;
  /** Present for a partly watched recording. */
  resumeSeconds?: number;
}

/** Returns undefined when the server no longer has `target`. */
export function useStreamSummary({ kind, uuid }: StreamTarget): StreamSummary | undefined {
  const summaries = {
    channel: useChannelSummary(uuid),
    recording: useRecordingSummary(uuid),
    mux: useMuxSummary(uuid),
  };
  const channelUuids = useMemo(() => (kind === 'channel' ? [uuid] : []), [kind, uuid]);
  useNowAndNextWindow(channelUuids);
  return summaries[kind];
}

function useChannelSummary(uuid: string): StreamSummary | undefined {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const channel = useAppSelector(state => selectChannel(state, uuid));
  const event = useAppSelector(state => selectCurrentEvent(state, uuid));
  const isGuideLoaded = useAppSelector(state => selectIsCurrentBlockLoaded(state, uuid));
  const nowSeconds = useAppSelector(selectNowSeconds);
  if (!channel) {
    return undefined;
  }
  return {
    heading: event ? formatTitle(event) : channel.name,
    caption: event
      ? joinDetails(channel.name, t('until', { time: formatTime(event.stop) }))
      : t(isGuideLoaded ? 'noGuide' : 'live'),
    streamTitle: channel.name,
    artwork: { programme: event, channel },
    progress: event && calculateProgress(event, nowSeconds),
  };
}

function useRecordingSummary(uuid: string): StreamSummary | undefined {
  const { formatDay } = useFormatters();
  const recording = useAppSelector(state => selectRecording(state, uuid));
  const channel = useAppSelector(state => recording && selectChannel(state, recording.channelUuid));
  const positionSeconds = useAppSelector(state => selectWatchState(state, uuid).positionSeconds);
  const recordedSeconds = useAppSelector(state =>
    recording ? selectRecordedSeconds(state, recording) : 0,
  );
  if (!recording) {
    return undefined;
  }
  const title = formatTitle(recording);
  const fileRange = { start: 0, stop: recordedSeconds };
  return {
    heading: title,
    caption: joinDetails(
      recording.channelName,
      formatDay(recording.start),
      formatDuration(Math.min(recording.stop - recording.start, recordedSeconds)),
    ),
    streamTitle: title,
    artwork: { programme: recording, channel: channel ?? { name: recording.channelName } },
    ...(positionSeconds > 0 && {
      progress: calculateProgress(fileRange, positionSeconds),
      resumeSeconds: positionSeconds,
    }),
  };
}

function useMuxSummary(uuid: string): StreamSummary | undefined {
  const { t } = useTranslation('playSheet');
  const formatters = useFormatters();
  const mux = useAppSelector(state => selectMux(state, uuid));
  if (!mux) {
    return undefined;
  }
  const title = formatMuxTitle(mux, formatters);
  return {
    heading: title,
    caption: joinDetails(t('mux'), mux.networkName, mux.deliverySystem),
    streamTitle: title,
  };
}
