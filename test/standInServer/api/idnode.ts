import { simulateCrash } from '../http/crash';
import {
  HttpError,
  parseJsonParam,
  parseListParam,
  requireRight,
  requireValue,
  type Call,
} from '../http/route';
import { findChannel } from '../model/channels';
import {
  deleteRecording,
  deleteSeriesRule,
  notifyRecordingChange,
} from '../model/recordingActions';
import { getRecordings, getRecordingStatus, isAccessible } from '../model/recordingState';
import type { StandInRecording } from '../types';
import { isAtLeast } from '../versions';
import { formatSeriesRule } from './autorec';
import { formatChannel } from './channels';
import { requireAccessible } from './dvr';
import { selectFields, type Row } from './grid';
import { formatRecording } from './recordingRows';

interface RecordingChanges {
  uuid?: string;
  enabled?: boolean;
  start_extra?: number;
  stop_extra?: number;
  playposition?: number;
  playcount?: number;
}

interface IdNode {
  className: string;
  row: Row;
}

function requireOwner(call: Call, item: { owner?: string }): void {
  requireRight(call, 'dvr');
  if (!isAccessible(call, item)) {
    throw new HttpError(401);
  }
}

function findNode(call: Call, uuid: string): IdNode | undefined {
  const { context, version } = call;
  const recording = getRecordings(context).find(candidate => candidate.uuid === uuid);
  if (recording) {
    requireOwner(call, recording);
    const channel = findChannel(context, recording.channelUuid);
    return { className: 'dvrentry', row: formatRecording(context, recording, channel) };
  }
  const rule = context.data.seriesRules.find(candidate => candidate.uuid === uuid);
  if (rule) {
    requireOwner(call, rule);
    return { className: 'dvrautorec', row: formatSeriesRule(version, rule) };
  }
  const channel = findChannel(context, uuid);
  return channel && { className: 'channel', row: formatChannel(version, channel) };
}

function formatNode({ params, version }: Call, { className, row }: IdNode): Row {
  const selectedRow = selectFields(row, params);
  if (params.grid === '1' && isAtLeast(version, '4.2')) {
    return selectedRow;
  }
  const { uuid, ...fields } = selectedRow;
  return {
    uuid,
    id: uuid,
    text: row.disp_title ?? row.name,
    class: className,
    event: className,
    params: Object.entries(fields).map(([id, value]) => ({ id, value })),
  };
}

export function loadNodes(call: Call): object {
  const nodes = parseListParam(call.params.uuid).flatMap(uuid => findNode(call, uuid) ?? []);
  if (nodes.length === 0 && call.version === '4.0' && !call.params.uuid?.startsWith('[')) {
    throw new HttpError(404);
  }
  return { entries: nodes.map(node => formatNode(call, node)) };
}

function saveRecording(call: Call, recording: StandInRecording, changes: RecordingChanges): void {
  const { state, grid } = getRecordingStatus(call.context, recording);
  if (state === 'scheduled') {
    recording.startExtraMinutes = changes.start_extra ?? recording.startExtraMinutes;
    recording.isDisabled = changes.enabled === undefined ? recording.isDisabled : !changes.enabled;
  }
  // Saving the padding of a finished entry makes a later deletion hang a 4.0 server.
  if (call.version === '4.0' && grid !== 'upcoming' && changes.stop_extra !== undefined) {
    simulateCrash(call.response);
  }
  recording.stopExtraMinutes = changes.stop_extra ?? recording.stopExtraMinutes;
  recording.playPositionSeconds = Math.trunc(
    changes.playposition ?? recording.playPositionSeconds ?? 0,
  );
  recording.playCount = changes.playcount ?? recording.playCount;
  notifyRecordingChange(call.context, 'change', recording);
}

export function saveNodes(call: Call): object {
  const nodes = parseJsonParam<RecordingChanges | RecordingChanges[]>(call.params.node);
  requireRight(call, 'dvr');
  for (const changes of [requireValue(nodes, 400)].flat()) {
    const recording = requireAccessible(call, getRecordings(call.context), changes.uuid, 400);
    saveRecording(call, recording, changes);
  }
  return {};
}

export function deleteNodes(call: Call): object {
  const { context } = call;
  const { seriesRules } = context.data;
  requireRight(call, 'dvr');
  for (const uuid of parseListParam(call.params.uuid)) {
    if (seriesRules.some(rule => rule.uuid === uuid)) {
      deleteSeriesRule(context, requireAccessible(call, seriesRules, uuid));
    } else {
      deleteRecording(context, requireAccessible(call, getRecordings(context), uuid));
    }
  }
  return {};
}
