import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Failure } from '@/models/failure';
import type { DiskSpace, Subscription, TunerInput } from '@/models/serverStatus';

import { serverConnected } from '../connection/slice';

export interface ServerActivity {
  inputs: TunerInput[];
  subscriptions: Subscription[];
  /** Epoch milliseconds. */
  fetchTime: number;
}

interface StatusState {
  isVisible: boolean;
  isRefreshing: boolean;
  /** The server has refused a request since it reported the admin right. */
  isAdminRightDenied: boolean;
  diskSpace?: DiskSpace;
  activity?: ServerActivity;
  /** Of the last request for `activity`. */
  failure?: Failure;
}

const initialState: StatusState = {
  isVisible: false,
  isRefreshing: false,
  isAdminRightDenied: false,
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    statusShown(state) {
      state.isVisible = true;
      state.isRefreshing = true;
    },
    statusHidden(state) {
      state.isVisible = false;
    },
    statusRefreshRequested(state) {
      state.isRefreshing = true;
    },
    activityReceived(state, { payload }: PayloadAction<ServerActivity>) {
      state.activity = payload;
      state.isRefreshing = false;
      state.failure = undefined;
    },
    activityFailed(state, { payload }: PayloadAction<Failure>) {
      state.isRefreshing = false;
      state.failure = payload;
    },
    diskSpaceReceived(state, { payload }: PayloadAction<DiskSpace>) {
      state.diskSpace = payload;
    },
    adminRightDenied(state) {
      state.isAdminRightDenied = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(serverConnected, state => {
      state.isAdminRightDenied = false;
      state.failure = undefined;
    }),
});

export const {
  statusShown,
  statusHidden,
  statusRefreshRequested,
  activityReceived,
  activityFailed,
  diskSpaceReceived,
  adminRightDenied,
} = statusSlice.actions;
