import { hasRight, type Call } from '../http/route';
import { indexChannels } from '../model/channels';
import type { Guide } from '../model/guide';
import { getRecordingStatus, indexRecordingsByEvent } from '../model/recordingState';
import type { StandInEvent, StandInProgramme, StandInVersion } from '../types';
import { includeSince, isAtLeast } from '../versions';
import type { Row } from './grid';

function formatFlag(isSet: boolean | undefined): 1 | undefined {
  return isSet ? 1 : undefined;
}

function joinEpisodeParts(
  { seasonNumber, episodeNumber }: StandInProgramme,
  formatSeason: (seasonNumber: number) => string,
  formatEpisode: (episodeNumber: number) => string,
): string | undefined {
  const parts = [
    seasonNumber && formatSeason(seasonNumber),
    episodeNumber && formatEpisode(episodeNumber),
  ];
  return parts.filter(Boolean).join('.') || undefined;
}

/** "Season 2.Episode 4" */
export function formatLongEpisode(programme: StandInProgramme): string | undefined {
  return joinEpisodeParts(
    programme,
    season => `Season ${season}`,
    episode => `Episode ${episode}`,
  );
}

/** "s02.e04" */
function formatShortEpisode(programme: StandInProgramme): string | undefined {
  return joinEpisodeParts(
    programme,
    season => `s${String(season).padStart(2, '0')}`,
    episode => `e${String(episode).padStart(2, '0')}`,
  );
}

function formatProgramme(version: StandInVersion, programme: StandInProgramme): Row {
  return {
    title: programme.title,
    subtitle: programme.subtitle,
    summary: programme.summary,
    description: programme.description,
    genre: programme.genres,
    episodeUri: programme.episodeUri,
    serieslinkUri: programme.seriesLinkUri,
    seasonNumber: programme.seasonNumber,
    episodeNumber: programme.episodeNumber,
    episodeOnscreen: formatShortEpisode(programme),
    starRating: programme.starRating,
    ageRating: programme.ageRating,
    ...includeSince(version, '4.2', {
      image: programme.image,
      new: formatFlag(programme.isNew),
      repeat: formatFlag(programme.isRepeat),
      hd: formatFlag(programme.isHd),
      subtitled: formatFlag(programme.isSubtitled),
    }),
    ...includeSince(version, '4.3', { copyright_year: programme.copyrightYear }),
  };
}

export function formatEvents(call: Call, guide: Guide, events: StandInEvent[]): Row[] {
  const { context, version } = call;
  const channelsByUuid = indexChannels(context);
  const recordingsByEvent = hasRight(call, 'dvr') ? indexRecordingsByEvent(context) : undefined;
  return events.map(event => {
    const channel = channelsByUuid.get(event.channelUuid);
    const recording = recordingsByEvent?.get(event.eventId);
    return {
      eventId: event.eventId,
      episodeId: isAtLeast(version, '4.3') ? undefined : event.eventId,
      channelName: channel?.name,
      channelUuid: event.channelUuid,
      channelNumber: channel?.number ? String(channel.number) : undefined,
      channelIcon: channel?.icon,
      start: event.start,
      stop: event.stop,
      ...formatProgramme(version, event),
      dvrUuid: recording?.uuid,
      dvrState: recording && getRecordingStatus(context, recording).scheduleStatus,
      nextEventId: guide.getNextEventId(event.eventId),
    };
  });
}
