import { createOperationQueue } from '@/utils/promises';

import type { RecordingClient } from '../TvServerClient';
import type { DvrGateway } from './DvrGateway';
import {
  cancelRecording,
  deleteRecording,
  savePadding,
  saveWatchState,
  stopRecording,
} from './entryOperations';
import {
  deleteSeriesRule,
  omitSeriesLink,
  recordChannel,
  recordEvent,
  recordSeries,
} from './scheduleOperations';

export function createRecordingClient(gateway: DvrGateway): RecordingClient {
  const enqueueOperation = createOperationQueue();

  /** Changes run one at a time, so that the second of a double tap sees the result of the first. */
  function bindChange<Arguments extends unknown[], Result>(
    change: (gateway: DvrGateway, ...args: Arguments) => Promise<Result>,
  ): (...args: Arguments) => Promise<Result> {
    return (...args) => enqueueOperation(() => change(gateway, ...args));
  }

  return {
    getRecordings: gateway.getRecordings,
    getUpcomingRecordings: gateway.getUpcomingRecordings,
    getRecording: gateway.getRecording,
    getDefaultPadding: gateway.getDefaultPadding,
    getSeriesRules: async signal => (await gateway.getSeriesRules(signal)).map(omitSeriesLink),
    recordEvent: bindChange(recordEvent),
    recordChannel: bindChange(recordChannel),
    recordSeries: bindChange(recordSeries),
    deleteSeriesRule: bindChange(deleteSeriesRule),
    cancelRecording: bindChange(cancelRecording),
    stopRecording: bindChange(stopRecording),
    deleteRecording: bindChange(deleteRecording),
    savePadding: bindChange(savePadding),
    saveWatchState: bindChange(saveWatchState),
  };
}
