import { all, call, type SagaGenerator } from 'typed-redux-saga';

import type { Failure } from '@/models/failure';

import { keepRefreshed } from '../connection/keepRefreshed';
import { appForegrounded } from '../lifecycle/slice';
import { channelList, channelsRefreshRequested, tagList } from './slice';

export function* watchChannels(): SagaGenerator<void> {
  yield* all([call(channelList.restore), call(tagList.restore)]);
  yield* keepRefreshed(refreshChannels, [channelsRefreshRequested, appForegrounded]);
}

function* refreshChannels(): SagaGenerator<Failure | undefined> {
  const failures = yield* all([call(channelList.refresh), call(tagList.refresh)]);
  return failures.find(Boolean);
}
