import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import type { TimeRange } from '@/models/epgEvent';
import type { Failure } from '@/models/failure';
import {
  EMPTY_CHANNEL_GUIDE,
  type GuideArea,
  type GuideByChannel,
  replaceRange,
  retainAreas,
} from '@/models/guide';

/** The part of the guide that one component uses. */
interface GuideWindow {
  /** In loading order: what is visible, then what is likely to be needed next. */
  areas: GuideArea[];
  /** `isLoading` and `failure` describe the first area. */
  isLoading: boolean;
  failure?: Failure;
}

interface GuideState {
  windows: Record<string, GuideWindow>;
  /** Only what the open windows cover. */
  channels: GuideByChannel;
  /** Epoch milliseconds. A block fetched earlier is requested again. */
  invalidationTime: number;
}

export const guideSlice = createSlice({
  name: 'guide',
  initialState: (): GuideState => ({ windows: {}, channels: {}, invalidationTime: Date.now() }),
  reducers: {
    guideWindowOpened(state, { payload }: PayloadAction<{ id: string; areas: GuideArea[] }>) {
      // A small move keeps the failure. Its banner resizes the list, which itself moves the window.
      const previousWindow = state.windows[payload.id];
      const hasCommonChannel = previousWindow?.areas[0]?.channelUuids.some(uuid =>
        payload.areas[0]?.channelUuids.includes(uuid),
      );
      const failure = hasCommonChannel ? previousWindow?.failure : undefined;
      state.windows[payload.id] = { areas: payload.areas, isLoading: true, failure };
      evictUnusedBlocks(state);
    },
    guideWindowClosed(state, { payload }: PayloadAction<{ id: string }>) {
      delete state.windows[payload.id];
      evictUnusedBlocks(state);
    },
    guideWindowSettled(state, { payload }: PayloadAction<{ id: string; failure?: Failure }>) {
      const window = state.windows[payload.id];
      if (window) {
        window.isLoading = false;
        window.failure = payload.failure;
      }
    },
    guideReceived(state, { payload }: PayloadAction<{ range: TimeRange; guides: GuideByChannel }>) {
      const { channels } = current(state);
      for (const [channelUuid, update] of Object.entries(payload.guides)) {
        const guide = channels[channelUuid] ?? EMPTY_CHANNEL_GUIDE;
        state.channels[channelUuid] = replaceRange(guide, payload.range, update);
      }
    },
    guideRefreshRequested: {
      prepare: () => ({ payload: Date.now() }),
      reducer(state, { payload }: PayloadAction<number>) {
        state.invalidationTime = payload;
        for (const window of Object.values(state.windows)) {
          window.isLoading = true;
        }
      },
    },
  },
});

function evictUnusedBlocks(state: GuideState): void {
  const { channels, windows } = current(state);
  const areas = Object.values(windows).flatMap(window => window.areas);
  state.channels = retainAreas(channels, areas);
}

export const {
  guideWindowOpened,
  guideWindowClosed,
  guideWindowSettled,
  guideReceived,
  guideRefreshRequested,
} = guideSlice.actions;
