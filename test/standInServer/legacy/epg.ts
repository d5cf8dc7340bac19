import { formatLongEpisode } from '../api/eventRows';
import { selectPage } from '../api/grid';
import type { Call } from '../http/route';
import { indexChannels, selectChannels } from '../model/channels';
import { Guide } from '../model/guide';
import { compilePattern } from '../model/patterns';
import { getRecordingStatus, indexRecordingsByEvent } from '../model/recordingState';
import { formatRowIcon } from './channels';

export const LEGACY_ROW_LIMIT = 20;

export function getEvents({ context, params, version }: Call): object {
  const guide = new Guide(context);
  const matchTitle = compilePattern(version, params.title ?? '');
  const eventIds = guide.findEventIds({
    channelUuids: selectChannels(context, params.channel, params.tag).map(({ uuid }) => uuid),
    matchProgramme: params.title ? ({ title }) => matchTitle(title) : undefined,
  });
  const channelsByUuid = indexChannels(context);
  const recordingsByEvent = indexRecordingsByEvent(context);
  const entries = guide.getEvents(selectPage(eventIds, params, LEGACY_ROW_LIMIT)).map(event => {
    const channel = channelsByUuid.get(event.channelUuid);
    const recording = recordingsByEvent.get(event.eventId);
    return {
      channel: channel?.name,
      channelid: context.legacyIds.channels.getId(event.channelUuid),
      chicon: formatRowIcon(version, channel),
      title: event.title,
      subtitle: event.subtitle,
      description: event.description ?? event.summary,
      episode: formatLongEpisode(event),
      id: event.eventId,
      start: event.start,
      end: event.stop,
      duration: event.stop - event.start,
      contenttype: event.genres?.[0],
      schedstate: recording && getRecordingStatus(context, recording).scheduleStatus,
    };
  });
  return { totalCount: eventIds.length, entries };
}
