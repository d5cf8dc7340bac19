import { all, call, type SagaGenerator } from 'typed-redux-saga';

import { keepRefreshed } from '../connection/keepRefreshed';
import { appForegrounded } from '../lifecycle/slice';
import { channelList, channelsRefreshRequested, tagList } from './slice';

export function* watchChannels(): SagaGenerator<void> {
  yield* all([call(channelList.restore), call(tagList.restore)]);
  yield* keepRefreshed(refreshChannels, [channelsRefreshRequested, appForegrounded]);
}

function* refreshChannels(): SagaGenerator<void> {
  yield* all([call(channelList.refresh), call(tagList.refresh)]);
}
