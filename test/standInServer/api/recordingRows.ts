import { deriveUuid } from '../builders';
import type { ServerContext } from '../context';
import {
  getFileSizeBytes,
  getRealStart,
  getRealStop,
  getRecordingStatus,
  WARM_UP_SECONDS,
} from '../model/recordingState';
import type { StandInChannel, StandInRecording } from '../types';
import { includeSince, isAtLeast } from '../versions';
import { getGenreGroup } from './epg';
import { formatLongEpisode } from './eventRows';
import type { Row } from './grid';

export const DVR_CONFIG_UUID = deriveUuid('default DVR profile');

function formatLanguageMap(text: string | undefined): object | undefined {
  return text === undefined ? undefined : { eng: text };
}

function formatFieldsSince42(recording: StandInRecording): Row {
  return {
    enabled: !recording.isDisabled,
    removal: 0,
    playposition: recording.playPositionSeconds ?? 0,
    playcount: recording.playCount ?? 0,
    norerecord: false,
    fileremoved: recording.state === 'removed' ? 1 : 0,
    autorec_caption: recording.seriesRuleUuid ? recording.title : '',
    timerec_caption: '',
    parent: '',
    child: '',
  };
}

function formatFieldsSince43(recording: StandInRecording): Row {
  return {
    create: recording.start,
    watched: 0,
    pri: 6,
    image: recording.image ?? '',
    image_poster: '',
    image_backdrop: '',
    image_still: '',
    fanart_image: '',
    disp_summary: recording.summary ?? '',
    disp_extratext: recording.subtitle ?? recording.summary ?? recording.description ?? '',
    uri: recording.episodeUri,
    copyright_year: recording.copyrightYear ?? 0,
    episode_disp: formatLongEpisode(recording) ?? '',
    first_aired: 0,
    category: [],
    credits: {},
    keyword: [],
    genre: recording.genres ?? [],
    age_rating: recording.ageRating ?? 0,
    rating_label_uuid: '',
    rating_icon: '',
    rating_authority: '',
    rating_country: '',
    rating_label: '',
  };
}

export function formatRecording(
  context: ServerContext,
  recording: StandInRecording,
  channel: StandInChannel | undefined,
): Row {
  const { version } = context.settings;
  const status = getRecordingStatus(context, recording);
  const hasStarted = status.state !== 'scheduled' && status.state !== 'missed';
  const realStart = getRealStart(context, recording);
  const realStop = getRealStop(context, recording);
  const absentFileName = isAtLeast(version, '4.2') ? '' : undefined;
  return {
    uuid: recording.uuid,
    start: recording.start,
    start_extra: recording.startExtraMinutes ?? 0,
    start_real: realStart,
    stop: recording.stop,
    stop_extra: recording.stopExtraMinutes ?? 0,
    stop_real: realStop,
    duration: realStop - realStart - (isAtLeast(version, '4.2') ? WARM_UP_SECONDS : 0),
    channel: channel?.uuid ?? '',
    channel_icon: channel?.icon ?? '',
    channelname: channel?.name ?? recording.channelName ?? '',
    title: formatLanguageMap(recording.title),
    disp_title: recording.title,
    subtitle: formatLanguageMap(recording.subtitle),
    disp_subtitle: recording.subtitle ?? '',
    description: formatLanguageMap(recording.description),
    disp_description: recording.description ?? '',
    pri: 2,
    retention: 0,
    container: isAtLeast(version, '4.2') ? undefined : -1,
    config_name: DVR_CONFIG_UUID,
    owner: recording.owner ?? '',
    creator: recording.owner ?? '',
    filename: status.hasFile ? `/recordings/${recording.title}.ts` : absentFileName,
    errorcode: status.errorCode,
    errors: 0,
    data_errors: 0,
    dvb_eid: 0,
    noresched: false,
    autorec: recording.seriesRuleUuid ?? '',
    timerec: '',
    content_type: getGenreGroup(recording.genres?.[0] ?? 0),
    broadcast: recording.eventId ?? 0,
    episode: isAtLeast(version, '4.3') ? undefined : formatLongEpisode(recording),
    url: hasStarted ? `dvrfile/${recording.uuid}` : '',
    filesize: getFileSizeBytes(context, recording),
    status: status.text,
    sched_status: status.scheduleStatus,
    duplicate: 0,
    ...includeSince(version, '4.2', formatFieldsSince42(recording)),
    ...includeSince(version, '4.3', formatFieldsSince43(recording)),
  };
}
