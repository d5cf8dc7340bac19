export interface DiskSpace {
  freeBytes: number;
  totalBytes: number;
}

export interface SignalMeasurement {
  value: number;
  unit: 'percent' | 'dB' | 'dBm';
}

export interface TunerInput {
  id: string;
  name: string;
  /** The tuned mux. Absent while the tuner is idle. */
  streamName?: string;
  bitsPerSecond?: number;
  /** Absent when the input does not measure it, as with IPTV. */
  signal?: SignalMeasurement;
  snr?: SignalMeasurement;
}

export interface Subscription {
  id: number;
  kind: 'viewer' | 'recording' | 'other';
  /** The programme of a recording, or the name of the server task. */
  title: string;
  channelName?: string;
  username?: string;
  hostname?: string;
  /** The player's user agent. */
  client?: string;
  /** Epoch seconds. */
  start: number;
  bitsPerSecond?: number;
  errorCount: number;
  hasSignal: boolean;
}
