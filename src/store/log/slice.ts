import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { Failure } from '@/models/failure';
import { type LogLine, parseLogLine } from '@/models/logLine';
import type { Notifications } from '@/services/tvheadend/TvServerClient';

import { serverConnected } from '../connection/slice';
import { settingsChanged } from '../settings/slice';

interface LogState {
  /** The number of focused screens that show the log. */
  viewCount: number;
  /** Newest first. It keeps receiving lines during a pause. */
  lines: LogLine[];
  /** The value of `lines` at the start of the pause. */
  pausedLines?: LogLine[];
  /** Kept while the log is hidden, because the server queues lines in it for a minute. */
  mailboxId?: string;
  /** Of the last poll. */
  failure?: Failure;
}

interface NotificationBatch extends Notifications {
  logCap: number;
}

const initialState: LogState = { viewCount: 0, lines: [] };

export const logSlice = createSlice({
  name: 'log',
  initialState,
  reducers: {
    logShown(state) {
      state.viewCount += 1;
    },
    logHidden(state) {
      // A change of server resets the count before the previous server's screen unmounts.
      state.viewCount = Math.max(state.viewCount - 1, 0);
    },
    notificationsReceived(state, { payload }: PayloadAction<NotificationBatch>) {
      const { mailboxId, logLines, logCap } = payload;
      state.mailboxId = mailboxId;
      state.failure = undefined;
      if (logLines.length > 0) {
        // Reading the draft instead would create a proxy for every line.
        const lines = original(state.lines) ?? [];
        const firstId = (lines[0]?.id ?? 0) + 1;
        const newLines = logLines
          .slice(-logCap)
          .map((text, index) => parseLogLine(text, firstId + index));
        state.lines = [...newLines.reverse(), ...lines].slice(0, logCap);
      }
    },
    logPollFailed(state, { payload }: PayloadAction<Failure>) {
      state.failure = payload;
    },
    logPaused(state) {
      state.pausedLines = original(state.lines);
    },
    logResumed(state) {
      state.pausedLines = undefined;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(serverConnected, state => {
        state.failure = undefined;
      })
      .addCase(settingsChanged, (state, { payload: { logCap } }) => {
        if (logCap !== undefined) {
          state.lines = state.lines.slice(0, logCap);
          state.pausedLines = state.pausedLines?.slice(0, logCap);
        }
      }),
});

export const { logShown, logHidden, notificationsReceived, logPollFailed, logPaused, logResumed } =
  logSlice.actions;
