import { put, type SagaGenerator, select, spawn } from 'typed-redux-saga';

import type { Recording, SeriesRule } from '@/models/recording';

import type { CachedList, CachedListState } from '../cachedList';
import { selectRecordingList, selectSeriesRuleList } from './selectors';
import { recordingList, recordingsRefreshRequested, seriesRuleList } from './slice';

/** Stores the confirmed state of an entry. `undefined` means that it no longer exists. */
export function* storeRecording(
  uuid: string,
  recording: Recording | undefined,
): SagaGenerator<void> {
  yield* storeItem(recordingList, yield* select(selectRecordingList), uuid, recording);
}

export function* storeSeriesRule(uuid: string, rule: SeriesRule | undefined): SagaGenerator<void> {
  yield* storeItem(seriesRuleList, yield* select(selectSeriesRuleList), uuid, rule);
}

function* storeItem<Item extends { uuid: string }>(
  list: CachedList<Item>,
  { items, fetchTime, isRefreshing, failure }: CachedListState<Item>,
  uuid: string,
  item: Item | undefined,
): SagaGenerator<void> {
  if (fetchTime === undefined) {
    yield* put(recordingsRefreshRequested());
    return;
  }
  const otherItems = items.filter(other => other.uuid !== uuid);
  // The caller does not wait for the cache, so its feedback appears together with the change.
  yield* spawn(list.save, { items: item ? [...otherItems, item] : otherItems, fetchTime });
  // The response of a refresh in progress can predate the change, so that refresh is restarted.
  if (isRefreshing || failure) {
    yield* put(recordingsRefreshRequested());
  }
}
