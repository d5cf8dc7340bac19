import type { ServerContext } from '../context';
import type { StandInRecording, StandInSubscription } from '../types';
import { findChannel } from './channels';
import {
  getRealStart,
  getRecordingStatus,
  isRunning,
  RECORDED_BYTES_PER_SECOND,
} from './recordingState';

const FIRST_RECORDING_SUBSCRIPTION_ID = 100_000;

function getRecordingSubscriptions(
  context: ServerContext,
  recording: StandInRecording,
  index: number,
): StandInSubscription[] {
  const status = getRecordingStatus(context, recording);
  if (!isRunning(status)) {
    return [];
  }
  return [
    {
      id: FIRST_RECORDING_SUBSCRIPTION_ID + index,
      start: getRealStart(context, recording),
      title: `DVR: ${recording.title}`,
      state: status.hasFile ? 'Running' : 'Bad',
      channelName: findChannel(context, recording.channelUuid)?.name,
      username: recording.owner,
      profile: 'pass',
      errorCount: 0,
      bytesPerSecond: status.hasFile ? RECORDED_BYTES_PER_SECOND : 0,
    },
  ];
}

export function getSubscriptions(context: ServerContext): StandInSubscription[] {
  const { data, openStreams } = context;
  return [
    ...data.subscriptions,
    ...data.recordings.flatMap((recording, index) =>
      getRecordingSubscriptions(context, recording, index),
    ),
    ...[...openStreams].map(stream => stream.subscription),
  ];
}
