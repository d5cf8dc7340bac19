import { createRecordingOfEvent, createSeriesRule } from '../builders';
import type { ServerContext } from '../context';
import type { Call } from '../http/route';
import type { StandInEvent, StandInRecording, StandInSeriesRule } from '../types';
import { isAtLeast } from '../versions';
import { findChannel, selectChannels } from './channels';
import { Guide } from './guide';
import { emitLogLine, emitNotification } from './notifications';
import { compilePattern, escapePattern } from './patterns';
import { getFileSizeBytes, getRecordingStatus, isRunning } from './recordingState';

export function notifyRecordingChange(
  context: ServerContext,
  action: 'create' | 'change' | 'delete',
  recording: StandInRecording,
): void {
  emitNotification(
    context,
    isAtLeast(context.settings.version, '4.0')
      ? { notificationClass: 'dvrentry', [action]: [recording.uuid] }
      : { notificationClass: 'dvrdb', reload: 1 },
  );
}

function isDuplicate(context: ServerContext, recording: StandInRecording): boolean {
  return context.data.recordings.some(
    other =>
      other.channelUuid === recording.channelUuid &&
      other.start === recording.start &&
      getRecordingStatus(context, other).grid === 'upcoming',
  );
}

/** Returns undefined when an upcoming entry has the same channel and start. */
export function addRecording(
  { context, access }: Call,
  template: StandInRecording,
): StandInRecording | undefined {
  if (isDuplicate(context, template)) {
    return undefined;
  }
  const channel = findChannel(context, template.channelUuid);
  const recording: StandInRecording = {
    ...template,
    channelName: channel?.name,
    clipPath: channel?.clipPath,
    owner: access.username,
  };
  if (getRecordingStatus(context, recording).grid !== 'upcoming') {
    recording.state = 'missed';
  }
  context.data.recordings.push(recording);
  emitLogLine(context, `dvr: "${recording.title}" on "${channel?.name}" scheduled for recording`);
  notifyRecordingChange(context, 'create', recording);
  return recording;
}

export function deleteRecording(context: ServerContext, recording: StandInRecording): void {
  context.data.recordings = context.data.recordings.filter(other => other !== recording);
  emitLogLine(context, `dvr: delete entry ${recording.uuid} "${recording.title}"`);
  notifyRecordingChange(context, 'delete', recording);
}

export function endRecording(
  context: ServerContext,
  recording: StandInRecording,
  state: 'completed' | 'aborted',
): void {
  const fileSizeBytes = getFileSizeBytes(context, recording);
  Object.assign(recording, { fileSizeBytes, state: fileSizeBytes > 0 ? state : 'missed' });
  emitLogLine(context, `dvr: "${recording.title}" on "${recording.channelName}": End of program`);
  notifyRecordingChange(context, 'change', recording);
}

/** Before 4.2, cancelling a finished entry deletes the entry. */
export function cancelRecording(context: ServerContext, recording: StandInRecording): void {
  const status = getRecordingStatus(context, recording);
  if (isRunning(status)) {
    endRecording(context, recording, 'aborted');
  } else if (status.state === 'scheduled' || !isAtLeast(context.settings.version, '4.2')) {
    deleteRecording(context, recording);
  }
}

export function addSeriesRule(call: Call, template: StandInSeriesRule): StandInSeriesRule {
  const { context, version, access } = call;
  const rule = { ...template, owner: access.username };
  context.data.seriesRules.push(rule);
  const matchTitle = compilePattern(version, rule.title);
  const guide = new Guide(context);
  const eventIds = guide.findEventIds({
    channelUuids: selectChannels(context, rule.channelUuid, undefined).map(({ uuid }) => uuid),
    matchProgramme: ({ title, seriesLinkUri }) =>
      rule.seriesLinkUri ? seriesLinkUri === rule.seriesLinkUri : matchTitle(title),
  });
  for (const event of guide.getEvents(eventIds)) {
    addRecording(call, createRecordingOfEvent(event, { seriesRuleUuid: rule.uuid }));
  }
  return rule;
}

export function addSeriesRuleOfEvent(call: Call, event: StandInEvent): StandInSeriesRule {
  const { title, channelUuid, seriesLinkUri } = event;
  const pattern = isAtLeast(call.version, '4.0') ? escapePattern(title) : title;
  return addSeriesRule(
    call,
    createSeriesRule({ name: title, title: pattern, channelUuid, seriesLinkUri }),
  );
}

export function deleteSeriesRule(context: ServerContext, rule: StandInSeriesRule): void {
  const { data } = context;
  data.seriesRules = data.seriesRules.filter(other => other !== rule);
  for (const recording of data.recordings.filter(entry => entry.seriesRuleUuid === rule.uuid)) {
    recording.seriesRuleUuid = undefined;
    if (getRecordingStatus(context, recording).state === 'scheduled') {
      deleteRecording(context, recording);
    }
  }
}
