/** The server takes up to 20 s to report a source that is unavailable. */
export const STARTUP_TIMEOUT_MS = 25_000;

export const BUFFERING_TIMEOUT_MS = 15_000;

/** One entry for each reconnection attempt. */
export const RECONNECT_DELAYS_MS = [500, 2_000, 4_000, 8_000];

/** Playback of this length restores all reconnection attempts. */
export const STABLE_PLAYBACK_MS = 10_000;

/** An open recording counts towards the user's connection limit on the server. */
export const PAUSE_RELEASE_MS = 90_000;

/** A channel is not tuned when the next channel change follows within this time. */
export const CHANNEL_CHANGE_DEBOUNCE_MS = 350;

/** The time that the server gets to extend a running recording before it is reopened. */
export const RUNNING_RECORDING_REOPEN_DELAY_MS = 5_000;

/** A Digest nonce expires 120 s after its last use. */
export const HEADER_LIFETIME_MS = 110_000;

/** A ticket lasts 300 s, and can be 60 s old when the server returns it. */
export const TICKET_LIFETIME_MS = 230_000;

export const CONTROLS_HIDE_DELAY_MS = 4_000;

/** A shorter stall shows no indicator. */
export const BUFFERING_INDICATOR_DELAY_MS = 400;

export const SKIP_BACK_SECONDS = 10;
export const SKIP_FORWARD_SECONDS = 30;
