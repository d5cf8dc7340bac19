import { createRecording, createRecordingOfEvent } from '../builders';
import { HttpError, parseJsonParam, parseListParam, requireValue, type Call } from '../http/route';
import { findChannel, indexChannels } from '../model/channels';
import { Guide } from '../model/guide';
import {
  addRecording,
  cancelRecording,
  deleteRecording,
  endRecording,
} from '../model/recordingActions';
import {
  getRecordings,
  getRecordingStatus,
  isAccessible,
  isRunning,
  WARM_UP_SECONDS,
  type RecordingGrid,
} from '../model/recordingState';
import type { StandInEvent, StandInRecording } from '../types';
import { isAtLeast } from '../versions';
import { createGrid } from './grid';
import { DVR_CONFIG_UUID, formatRecording } from './recordingRows';

type LanguageMap = Record<string, string>;

interface ManualEntry {
  channel?: string;
  start?: number;
  stop?: number;
  start_extra?: number;
  stop_extra?: number;
  title?: LanguageMap;
  disp_title?: string;
  subtitle?: LanguageMap;
  description?: LanguageMap;
}

export function getRecordingGrid(call: Call, grid?: RecordingGrid): object {
  const { context } = call;
  const channelsByUuid = indexChannels(context);
  const rows = getRecordings(context, grid).map(recording =>
    formatRecording(context, recording, channelsByUuid.get(recording.channelUuid)),
  );
  return createGrid(call, rows, row => isAccessible(call, row));
}

export function getConfigGrid(call: Call): object {
  const { defaultPadding } = call.context.data;
  return createGrid(call, [
    {
      uuid: DVR_CONFIG_UUID,
      enabled: true,
      name: '',
      'pre-extra-time': defaultPadding?.startMinutes ?? 0,
      'post-extra-time': defaultPadding?.stopMinutes ?? 0,
      'warm-time': isAtLeast(call.version, '4.2') ? WARM_UP_SECONDS : undefined,
      storage: '/recordings',
    },
  ]);
}

/** An unknown or ended event is skipped without an error. */
export function getRequestedEvents({ context, params }: Call): StandInEvent[] {
  requireValue(params.config_uuid, 400);
  return new Guide(context).getEvents(parseListParam(params.event_id).map(Number));
}

/** Failure is an empty object, and so is success on 4.0. */
export function formatCreatedUuids({ version }: Call, created: { uuid: string }[]): object {
  const hasUuids = created.length > 0 && isAtLeast(version, '4.2');
  return hasUuids ? { uuid: created.map(({ uuid }) => uuid) } : {};
}

export function createEntryByEvent(call: Call): object {
  const recordings = getRequestedEvents(call).flatMap(
    event => addRecording(call, createRecordingOfEvent(event)) ?? [],
  );
  return formatCreatedUuids(call, recordings);
}

function getFirstText(texts: LanguageMap = {}): string | undefined {
  return Object.values(texts)[0];
}

export function createManualEntry(call: Call): object {
  const entry = requireValue(parseJsonParam<ManualEntry>(call.params.conf), 400);
  const channel = findChannel(call.context, entry.channel);
  if (!channel || !entry.start || !entry.stop) {
    return {};
  }
  const recording = addRecording(
    call,
    createRecording({
      channelUuid: channel.uuid,
      start: entry.start,
      stop: entry.stop,
      startExtraMinutes: entry.start_extra,
      stopExtraMinutes: entry.stop_extra,
      title: getFirstText(entry.title) ?? entry.disp_title ?? '',
      subtitle: getFirstText(entry.subtitle),
      description: getFirstText(entry.description),
    }),
  );
  return recording && isAtLeast(call.version, '4.2') ? { uuid: recording.uuid } : {};
}

export function requireAccessible<Item extends { uuid: string; owner?: string }>(
  call: Call,
  items: Item[],
  uuid: string | undefined,
  notFoundStatus = 404,
): Item {
  const item = requireValue(
    items.find(candidate => candidate.uuid === uuid),
    notFoundStatus,
  );
  if (!isAccessible(call, item)) {
    throw new HttpError(401);
  }
  return item;
}

function changeRecordings(call: Call, change: (recording: StandInRecording) => void): object {
  for (const uuid of parseListParam(call.params.uuid)) {
    change(requireAccessible(call, getRecordings(call.context), uuid));
  }
  return {};
}

export function cancelEntry(call: Call): object {
  return changeRecordings(call, recording => cancelRecording(call.context, recording));
}

export function stopEntry(call: Call): object {
  return changeRecordings(call, recording => {
    if (isRunning(getRecordingStatus(call.context, recording))) {
      endRecording(call.context, recording, 'completed');
    }
  });
}

export function removeEntry(call: Call): object {
  return changeRecordings(call, recording => {
    if (getRecordingStatus(call.context, recording).state !== 'scheduled') {
      deleteRecording(call.context, recording);
    }
  });
}
