import { createRecordingOfEvent, createSeriesRule } from '../builders';
import { simulateCrash } from '../http/crash';
import { HttpError, parseListParam, requireValue, type Call } from '../http/route';
import { findChannel } from '../model/channels';
import { Guide } from '../model/guide';
import {
  addRecording,
  addSeriesRule,
  addSeriesRuleOfEvent,
  cancelRecording,
  deleteRecording,
  deleteSeriesRule,
} from '../model/recordingActions';
import { getRecordings } from '../model/recordingState';
import type { StandInEvent, StandInRecording } from '../types';
import { requireOperation } from './channels';

interface Operation {
  /** The real server dereferences this parameter without checking that it exists. */
  uncheckedParam?: string;
  apply: (call: Call) => void;
}

function requireEvent({ context, params }: Call): StandInEvent {
  return requireValue(new Guide(context).getEvent(Number(params.eventId)), 400);
}

export function findRecording(
  { context }: Call,
  id: string | undefined,
): StandInRecording | undefined {
  return context.legacyIds.recordings.findItem(getRecordings(context), id);
}

function requireRecording(call: Call): StandInRecording {
  return requireValue(findRecording(call, call.params.entryId), 400);
}

function createAutoRec(call: Call): void {
  const { title = '', channel: channelName } = call.params;
  const channel = call.context.data.channels.find(({ name }) => name === channelName);
  addSeriesRule(call, createSeriesRule({ title, channelUuid: channel?.uuid }));
}

const OPERATIONS: Record<string, Operation> = {
  recordEvent: {
    uncheckedParam: 'eventId',
    apply: call => addRecording(call, createRecordingOfEvent(requireEvent(call))),
  },
  recordSeries: {
    uncheckedParam: 'eventId',
    apply: call => addSeriesRuleOfEvent(call, requireEvent(call)),
  },
  cancelEntry: {
    uncheckedParam: 'entryId',
    apply: call => cancelRecording(call.context, requireRecording(call)),
  },
  deleteEntry: {
    uncheckedParam: 'entryId',
    apply: call => deleteRecording(call.context, requireRecording(call)),
  },
  createAutoRec: { apply: createAutoRec },
};

export function applyDvrOperation(call: Call): object | void {
  const { uncheckedParam, apply } = requireValue(OPERATIONS[call.params.op ?? ''], 400);
  if (uncheckedParam && call.params[uncheckedParam] === undefined) {
    return simulateCrash(call.response);
  }
  apply(call);
  return { success: 1 };
}

function getSeriesRules({ context }: Call): object {
  const entries = context.data.seriesRules.map(rule => ({
    id: String(context.legacyIds.seriesRules.getId(rule.uuid)),
    enabled: 1,
    creator: rule.owner ?? '',
    comment: 'Created from EPG query',
    channel: findChannel(context, rule.channelUuid)?.name,
    contenttype: 0,
    title: rule.title,
    approx_time: 0,
    weekdays: '1,2,3,4,5,6,7',
    pri: 'normal',
  }));
  return { entries };
}

/** Before 3.4 the deletion succeeds, but the request never completes. */
function deleteSeriesRules({ context, params, version }: Call): object | undefined {
  for (const id of parseListParam(params.entries)) {
    const rule = context.legacyIds.seriesRules.findItem(context.data.seriesRules, id);
    if (rule) {
      deleteSeriesRule(context, rule);
    }
  }
  return version === '3.4' ? {} : undefined;
}

export function manageTable(call: Call): object | undefined {
  if (call.params.table !== 'autorec') {
    throw new HttpError(400);
  }
  if (call.params.op === 'delete') {
    return deleteSeriesRules(call);
  }
  requireOperation(call, 'get');
  return getSeriesRules(call);
}
