import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useNowAndNextWindow } from '@/hooks/useGuideWindow';
import { useAppSelector } from '@/hooks/useStore';
import { type Channel, formatChannelLabel, formatChannelNumber } from '@/models/channel';
import type { EpgEvent } from '@/models/epgEvent';
import type { Recording } from '@/models/recording';
import type { StreamTarget } from '@/models/stream';
import { selectChannel } from '@/store/channels/selectors';
import {
  selectCurrentEvent,
  selectIsCurrentBlockLoaded,
  selectNextEvent,
} from '@/store/guide/selectors';
import { selectMux } from '@/store/muxes/selectors';
import { selectRecording } from '@/store/recordings/selectors';
import { formatMuxTitle } from '@/utils/formatMuxTitle';
import { formatTitle } from '@/utils/formatters';
import { joinDetails } from '@/utils/text';

/** What is being played, in the terms that the player shows. */
export interface PlayerSubject {
  title: string;
  /** The line above the title. */
  origin: string;
  /** Present for a live channel only. */
  channel?: Channel;
  recording?: Recording;
  /** The recording, or the current event of the channel. */
  programme?: EpgEvent | Recording;
  nextEvent?: EpgEvent;
}

export function usePlayerSubject({ kind, uuid }: StreamTarget): PlayerSubject {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const channel = useAppSelector(state => selectChannel(state, uuid));
  const event = useAppSelector(state => selectCurrentEvent(state, uuid));
  const nextEvent = useAppSelector(state => selectNextEvent(state, uuid));
  const isGuideLoaded = useAppSelector(state => selectIsCurrentBlockLoaded(state, uuid));
  const recording = useAppSelector(state => selectRecording(state, uuid));
  const mux = useAppSelector(state => selectMux(state, uuid));
  useNowAndNextWindow(useMemo(() => (kind === 'channel' ? [uuid] : []), [kind, uuid]));

  if (kind === 'channel' && channel) {
    const number = formatChannelNumber(channel.number);
    return {
      title: event ? formatTitle(event) : channel.name,
      origin: event
        ? formatChannelLabel(channel)
        : joinDetails(number, isGuideLoaded && t('noGuide')),
      channel,
      programme: event,
      nextEvent,
    };
  }
  if (kind === 'recording' && recording) {
    const origin = joinDetails(recording.channelName, formatters.formatDayAndTime(recording.start));
    return { title: formatTitle(recording), origin, recording, programme: recording };
  }
  return {
    title: mux ? formatMuxTitle(mux, formatters) : t('untitled'),
    origin: mux?.networkName ?? '',
  };
}
