/** Seed data and options of the stand-in server. Times are epoch seconds. */

export interface StandInTag {
  uuid: string;
  name: string;
}

export interface StandInChannel {
  uuid: string;
  name: string;
  /** 0 for none, or a string such as "5.1". */
  number: number | string;
  tagUuids: string[];
  /** An absolute URL, or `imagecache/N` with N a key of `StandInData.images`. */
  icon?: string;
  isDisabled?: boolean;
  /** MPEG-TS file that the live stream loops. The default is the built-in clip. */
  clipPath?: string;
}

/** The part of an event that does not depend on its channel and time. */
export interface StandInProgramme {
  title: string;
  subtitle?: string;
  summary?: string;
  description?: string;
  /** DVB content codes: 16 = Movie / Drama, 32 = News, 64 = Sports, ... */
  genres?: number[];
  /** An absolute URL, or `imagecache/N`. */
  image?: string;
  seasonNumber?: number;
  episodeNumber?: number;
  /** 0 to 100. */
  starRating?: number;
  ageRating?: number;
  copyrightYear?: number;
  isNew?: boolean;
  isRepeat?: boolean;
  isHd?: boolean;
  isSubtitled?: boolean;
  episodeUri?: string;
  seriesLinkUri?: string;
}

export interface StandInEvent extends StandInProgramme {
  eventId: number;
  channelUuid: string;
  start: number;
  stop: number;
}

export interface GuideQuery {
  channelUuids: string[];
  /** Inclusive bounds. */
  minStop: number;
  maxStart: number;
  matchProgramme?: (programme: StandInProgramme) => boolean;
}

/** A guide that is too large for an array of events. */
export interface GuideSource {
  /** Returns the ids in order of start time. */
  findEventIds(query: GuideQuery): number[];
  getEvent(eventId: number): StandInEvent | undefined;
  getNextEventId(eventId: number): number | undefined;
}

export type StandInRecordingState =
  | 'scheduled'
  | 'recording'
  | 'completed'
  // Failed, with a file.
  | 'aborted'
  | 'badSignal'
  | 'noSpace'
  // Failed, without a file.
  | 'missed'
  | 'noFreeTuner'
  // The file was deleted outside the server.
  | 'fileMissing'
  // A user deleted the file and the server retained the entry.
  | 'removed';

export interface StandInRecording extends StandInProgramme {
  uuid: string;
  channelUuid: string;
  /** Reported when `channelUuid` is not in `StandInData.channels`. */
  channelName?: string;
  start: number;
  stop: number;
  /** Without it, the clock decides: scheduled, then recording, then completed. */
  state?: StandInRecordingState;
  startExtraMinutes?: number;
  stopExtraMinutes?: number;
  isDisabled?: boolean;
  eventId?: number;
  seriesRuleUuid?: string;
  /** A username. Only the owner and admins see the entry; without it, every DVR user does. */
  owner?: string;
  /** The size in the grids. The default follows from the recorded duration. */
  fileSizeBytes?: number;
  playPositionSeconds?: number;
  playCount?: number;
  /** File that `/dvrfile` serves, typed by its extension. The default is the built-in clip. */
  clipPath?: string;
}

export interface StandInSeriesRule {
  uuid: string;
  name: string;
  /** A regular expression. */
  title: string;
  channelUuid?: string;
  seriesLinkUri?: string;
  owner?: string;
}

export interface StandInNetwork {
  uuid: string;
  name: string;
}

export interface StandInMux {
  uuid: string;
  networkUuid: string;
  /** Ready to display: "506MHz", "11493.75H". */
  name: string;
  deliverySystem: 'DVB-T' | 'DVB-T2' | 'DVB-C' | 'DVB-S' | 'DVB-S2' | 'IPTV';
  /** Hz for DVB-T and DVB-C, kHz for DVB-S, absent for IPTV. */
  frequency?: number;
  polarisation?: 'H' | 'V';
  enabled: 'enabled' | 'disabled' | 'ignored';
  scanState: 'idle' | 'pending' | 'active';
  scanResult: 'none' | 'ok' | 'failed' | 'partial' | 'ignored';
  serviceCount: number;
  channelCount: number;
  clipPath?: string;
}

/** 0 = unknown; 1 = relative, 0 to 65535; 2 = thousandths of a dB (SNR) or dBm (signal). */
export type SignalScale = 0 | 1 | 2;

export interface StandInInput {
  uuid: string;
  name: string;
  /** The tuned mux, such as "506MHz in Freeview". Absent for an idle tuner. */
  stream?: string;
  subscriptionCount: number;
  bitsPerSecond: number;
  signal: number;
  signalScale: SignalScale;
  snr: number;
  snrScale: SignalScale;
  continuityErrorCount?: number;
}

export interface StandInSubscription {
  id: number;
  start: number;
  /** "HTTP", "DVR: Evening News", "epggrab", ... */
  title: string;
  state: 'Running' | 'Testing' | 'Bad' | 'Idle';
  channelName?: string;
  service?: string;
  username?: string;
  hostname?: string;
  /** The User-Agent. */
  client?: string;
  profile?: string;
  errorCount: number;
  bytesPerSecond: number;
}

export interface StandInProfile {
  uuid: string;
  name: string;
}

export interface StandInDiskSpace {
  freeBytes: number;
  totalBytes: number;
}

export interface StandInData {
  channels: StandInChannel[];
  tags: StandInTag[];
  events: StandInEvent[];
  /** Served instead of `events` when present. */
  generatedGuide?: GuideSource;
  recordings: StandInRecording[];
  seriesRules: StandInSeriesRule[];
  networks: StandInNetwork[];
  muxes: StandInMux[];
  inputs: StandInInput[];
  /** Open streams and running recordings are reported in addition to these. */
  subscriptions: StandInSubscription[];
  /** A file path or the bytes of each `imagecache/N`. */
  images: Record<number, string | Uint8Array>;
  diskSpace: StandInDiskSpace;
  /** The padding of the default DVR profile, for entries whose own padding is 0. */
  defaultPadding?: { startMinutes: number; stopMinutes: number };
}

export type StandInVersion = '3.0' | '3.2' | '3.4' | '4.0' | '4.2' | '4.3';

/**
 * `default`: Basic up to 4.0; a Digest challenge that also accepts Basic on 4.2; Digest on 4.3.
 * `none`: no access control. `both`: a Digest challenge that also accepts Basic.
 */
export type AuthMode = 'default' | 'none' | 'basic' | 'digest' | 'both';

export type DigestAlgorithm = 'MD5' | 'SHA-256' | 'SHA-512-256';

export type Right = 'webInterface' | 'streaming' | 'advancedStreaming' | 'dvr' | 'admin';

/** The switches, all of which `configure` can change while the server runs. */
export interface StandInSettings {
  version: StandInVersion;
  /** Replaces the version text, for example with "0.0.0~unknown". */
  softwareVersion?: string;
  /** Replaces `api_version`, for example with 12 for a 3.9 build. */
  apiVersion?: number;
  authMode: AuthMode;
  digestAlgorithm: DigestAlgorithm;
  /** The rights of the `*` entry, which applies to requests without credentials. */
  anonymousRights: Right[];
  /** Changed passwords by username. */
  passwords: Record<string, string>;
  /** Changed rights by username. */
  rights: Record<string, Right[]>;
  /** Empty, or a path such as "/tv". */
  webRoot: string;
  /** Added before every response. */
  delayMs: number;
  /** Resets every connection while the port stays reserved. */
  isOff: boolean;
  /** Closes the socket of every live stream request without a response. */
  hasNoFreeTuner: boolean;
  /** How long a comet poll without messages stays open. */
  idlePollMs: number;
  /** The server's clock, in epoch milliseconds. */
  getNowMs: () => number;
}

export interface StandInOptions extends Partial<StandInSettings> {
  /** The default is 127.0.0.1. */
  host?: string;
  /** The default is an ephemeral port. */
  port?: number;
  data?: Partial<StandInData>;
}
