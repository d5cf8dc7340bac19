import { formatLongEpisode } from '../api/eventRows';
import { selectPage, type Row } from '../api/grid';
import type { Call } from '../http/route';
import { findChannel } from '../model/channels';
import {
  getFileSizeBytes,
  getRecordings,
  getRecordingStatus,
  type RecordingGrid,
} from '../model/recordingState';
import type { StandInRecording } from '../types';
import { formatRowIcon } from './channels';
import { LEGACY_ROW_LIMIT } from './epg';

/** The creator is the only sign that a rule created the entry. */
function formatCreator({ owner = '', seriesRuleUuid }: StandInRecording): string {
  return seriesRuleUuid ? `Auto recording by: ${owner}` : owner;
}

function formatRecording({ context, version }: Call, recording: StandInRecording): Row {
  const id = context.legacyIds.recordings.getId(recording.uuid);
  const channel = findChannel(context, recording.channelUuid);
  const status = getRecordingStatus(context, recording);
  const hasFinishedFile = status.hasFile && status.grid !== 'upcoming';
  return {
    channel: channel?.name ?? recording.channelName,
    chicon: formatRowIcon(version, channel),
    config_name: '',
    title: recording.title,
    description: recording.description,
    episode: formatLongEpisode(recording),
    id,
    start: recording.start,
    end: recording.stop,
    duration: recording.stop - recording.start,
    creator: formatCreator(recording),
    pri: 'normal',
    status: status.text,
    schedstate: status.scheduleStatus,
    ...(hasFinishedFile && {
      filesize: getFileSizeBytes(context, recording),
      url: `dvrfile/${id}`,
    }),
  };
}

/** Entries have no owner in these versions. Only the upcoming list has the earliest start first. */
export function getRecordingList(call: Call, grid?: RecordingGrid): object {
  const { context, params } = call;
  const direction = grid === 'upcoming' ? 1 : -1;
  const recordings = getRecordings(context, grid).sort(
    (first, second) => direction * (first.start - second.start),
  );
  return {
    totalCount: recordings.length,
    entries: selectPage(recordings, params, LEGACY_ROW_LIMIT).map(recording =>
      formatRecording(call, recording),
    ),
  };
}
