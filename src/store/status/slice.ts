import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Failure } from '@/models/failure';
import type { DiskSpace, Subscription, TunerInput } from '@/models/serverStatus';

import { serverConnected } from '../connection/slice';
import { notificationsReceived } from '../log/slice';

export interface ServerActivity {
  inputs: TunerInput[];
  subscriptions: Subscription[];
  /** Epoch milliseconds. */
  fetchTime: number;
}

interface ActivityUpdate extends Omit<ServerActivity, 'inputs'> {
  /** Absent when the long poll keeps the inputs current. */
  inputs?: TunerInput[];
}

interface StatusState {
  isVisible: boolean;
  isRefreshing: boolean;
  /** The server has refused a request since it reported the admin right. */
  isAdminRightDenied: boolean;
  diskSpace?: DiskSpace;
  activity?: ServerActivity;
  /** The inputs that the long poll has reported since `activity` was received. */
  updatedInputIds: string[];
  /** Of the last request for `activity`. */
  failure?: Failure;
}

const initialState: StatusState = {
  isVisible: false,
  isRefreshing: false,
  isAdminRightDenied: false,
  updatedInputIds: [],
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
    activityReceived(state, { payload }: PayloadAction<ActivityUpdate>) {
      state.activity = { ...payload, inputs: payload.inputs ?? state.activity?.inputs ?? [] };
      state.updatedInputIds = [];
      state.isRefreshing = false;
      state.failure = undefined;
    },
    activityFailed(state, { payload }: PayloadAction<Failure>) {
      state.isRefreshing = false;
      state.failure = payload;
    },
    adminRightDenied(state) {
      state.isAdminRightDenied = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(serverConnected, state => {
        state.isAdminRightDenied = false;
        state.failure = undefined;
      })
      .addCase(notificationsReceived, (state, { payload }) => {
        state.diskSpace = payload.diskSpace ?? state.diskSpace;
        payload.inputUpdates.forEach(input => applyInputUpdate(state, input));
      }),
});

function applyInputUpdate({ activity, updatedInputIds }: StatusState, update: TunerInput): void {
  if (!updatedInputIds.includes(update.id)) {
    updatedInputIds.push(update.id);
  }
  if (activity) {
    activity.inputs = activity.inputs.map(input => (input.id === update.id ? update : input));
  }
}

export const {
  statusShown,
  statusHidden,
  statusRefreshRequested,
  activityReceived,
  activityFailed,
  adminRightDenied,
} = statusSlice.actions;
