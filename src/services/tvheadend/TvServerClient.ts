import type { Channel, ChannelTag } from '@/models/channel';
import type { EpgEvent, TimeRange } from '@/models/epgEvent';
import type { Mux } from '@/models/mux';
import type { Recording, RecordingPadding, SeriesRule, WatchState } from '@/models/recording';
import type { ServerInfo, ServerLogin } from '@/models/server';
import type { DiskSpace, Subscription, TunerInput } from '@/models/serverStatus';
import type { StreamProfile, StreamTarget } from '@/models/stream';

/** Signs in and detects the server version. Rejects with a `ServerError`. */
export type ConnectTvServer = (login: ServerLogin, signal?: AbortSignal) => Promise<TvServerClient>;

/** One signed-in server of any supported version. Every method rejects with a `ServerError`. */
export interface TvServerClient {
  readonly info: ServerInfo;
  readonly channels: ChannelClient;
  readonly guide: GuideClient;
  readonly recordings: RecordingClient;
  readonly streams: StreamClient;
  readonly images: ImageClient;
  readonly status: StatusClient;
}

interface ChannelClient {
  /** Sorted with `compareChannels`. */
  getChannels(signal?: AbortSignal): Promise<Channel[]>;
  getTags(signal?: AbortSignal): Promise<ChannelTag[]>;
}

export interface EventSearch {
  /** Literal text, matched case-insensitively. */
  text: string;
  scope: 'title' | 'exactTitle' | 'titleAndDescription';
  limit: number;
}

/** Every result is sorted by start and omits ended events. */
export interface GuideClient {
  /** Returns the events of `channels`, and of no other channel, that overlap `range`. */
  getEvents(channels: Channel[], range: TimeRange, signal?: AbortSignal): Promise<EpgEvent[]>;
  /** Returns at most `limit` running events. */
  getRunningEvents(limit: number, signal?: AbortSignal): Promise<EpgEvent[]>;
  searchEvents(search: EventSearch, signal?: AbortSignal): Promise<EpgEvent[]>;
}

export interface ManualRecording extends TimeRange {
  channelUuid: string;
  title: string;
}

/**
 * Every change reads the server's state before the request and again after it. It resolves only
 * when that state confirms the change, and repeating it creates no duplicate.
 */
export interface RecordingClient {
  /** All states. Omits recordings that a user deleted. */
  getRecordings(signal?: AbortSignal): Promise<Recording[]>;
  /** The scheduled and the running ones. */
  getUpcomingRecordings(signal?: AbortSignal): Promise<Recording[]>;
  getRecording(uuid: string, signal?: AbortSignal): Promise<Recording | undefined>;
  /** The padding that the server gives to a new recording, as far as this user may read it. */
  getDefaultPadding(signal?: AbortSignal): Promise<RecordingPadding>;
  /** Rejects with `guideChanged` or `eventEnded` when `event` is out of date. */
  recordEvent(event: EpgEvent, signal?: AbortSignal): Promise<Recording>;
  /** Requires the `manualRecording` capability. */
  recordChannel(recording: ManualRecording, signal?: AbortSignal): Promise<Recording>;
  /** Removes a scheduled entry. Rejects with `stateChanged` once it has started. */
  cancelRecording(uuid: string, signal?: AbortSignal): Promise<void>;
  /** Ends a running recording and keeps its file. Rejects with `stateChanged` otherwise. */
  stopRecording(uuid: string, signal?: AbortSignal): Promise<Recording>;
  /** Deletes a finished or failed entry and its file. Rejects with `stateChanged` otherwise. */
  deleteRecording(uuid: string, signal?: AbortSignal): Promise<void>;
  /**
   * Requires the `recordingPadding` capability. The server reads 0 as "use the default", and the
   * result has the padding that then applies.
   */
  savePadding(uuid: string, padding: RecordingPadding, signal?: AbortSignal): Promise<Recording>;
  /** Requires the `watchState` capability. */
  saveWatchState(uuid: string, watchState: WatchState, signal?: AbortSignal): Promise<Recording>;
  getSeriesRules(signal?: AbortSignal): Promise<SeriesRule[]>;
  recordSeries(event: EpgEvent, signal?: AbortSignal): Promise<SeriesRule>;
  /** Also removes the rule's scheduled entries. */
  deleteSeriesRule(uuid: string, signal?: AbortSignal): Promise<void>;
}

interface StreamRequest {
  url: string;
  headers: Record<string, string>;
}

export interface ShareLink {
  url: string;
  /** Absent when the URL does not expire. */
  lifetimeSeconds?: number;
}

/** Each `create` method sends at most one request while the client is signed in. */
export interface StreamClient {
  /** Empty without the `streamProfiles` capability. */
  getProfiles(signal?: AbortSignal): Promise<StreamProfile[]>;
  /** For a player that sends headers. The `Authorization` header has a valid nonce. */
  createHeaderRequest(target: StreamTarget, signal?: AbortSignal): Promise<StreamRequest>;
  /** For an in-app player that cannot send headers: a ticket, or `user:pass@` on 3.x. */
  createHeaderlessUrl(target: StreamTarget, signal?: AbortSignal): Promise<string>;
  /** For another app or a cast receiver: `user:pass@` where Basic works, otherwise a ticket. */
  createExternalUrl(target: StreamTarget, signal?: AbortSignal): Promise<string>;
  /** Never contains the password. With a password, requires the `streamTickets` capability. */
  createShareLink(target: StreamTarget, signal?: AbortSignal): Promise<ShareLink>;
}

export interface ImageClient {
  /** Returns the current `Authorization` header for the server's own origin, and none elsewhere. */
  getHeaders(url: string): Record<string, string>;
  /** Renews an expired nonce. Concurrent calls share one request. */
  renewAuthorization(): Promise<void>;
}

export interface Notifications {
  /** Pass it to the next poll. */
  mailboxId: string;
  /** Oldest first, as the server wrote them, with tickets masked. */
  logLines: string[];
  diskSpace?: DiskSpace;
  /** Oldest first. From 4.0 the server sends each tuned input once a second. */
  inputUpdates: TunerInput[];
}

export interface StatusClient {
  /**
   * Requires admin rights. The request resets the counter behind `bitsPerSecond`, so that value is
   * too low here and in the next of the `inputUpdates`.
   */
  getInputs(signal?: AbortSignal): Promise<TunerInput[]>;
  /** Requires admin rights and the `subscriptions` capability. */
  getSubscriptions(signal?: AbortSignal): Promise<Subscription[]>;
  /** Requires admin rights and the `muxes` capability. */
  getMuxes(signal?: AbortSignal): Promise<Mux[]>;
  /** A long poll. Without `mailboxId`, or after a server restart, it returns at once. */
  pollNotifications(mailboxId: string | undefined, signal?: AbortSignal): Promise<Notifications>;
}
