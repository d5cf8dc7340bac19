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
  if (!isRunning(getRecordingStatus(context, recording))) {
    return [];
  }
  return [
    {
      id: FIRST_RECORDING_SUBSCRIPTION_ID + index,
      start: getRealStart(context, recording),
      title: `DVR: ${recording.title}`,
      state: 'Running',
      channelName: findChannel(context, recording.channelUuid)?.name,
      username: recording.owner,
      profile: 'pass',
      errorCount: 0,
      bytesPerSecond: RECORDED_BYTES_PER_SECOND,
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
