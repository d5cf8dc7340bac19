export interface StreamTarget {
  kind: 'channel' | 'recording' | 'mux';
  uuid: string;
  /** Name of the stream profile, for a channel. Absent means the server's own default. */
  profile?: string;
}

export interface StreamProfile {
  uuid: string;
  name: string;
  isDefault: boolean;
}
