export interface StreamTarget {
  kind: 'channel' | 'recording' | 'mux';
  uuid: string;
  /** Name of the stream profile, for a channel. Absent means the server's own default. */
  profile?: string;
}

/** A 3.x server numbers its channels and its recordings separately, so `uuid` alone is ambiguous. */
export function isSameSource(first: StreamTarget, second: StreamTarget): boolean {
  return first.kind === second.kind && first.uuid === second.uuid;
}

/** A stream with the title that another app or device shows for it. */
export interface NamedStream {
  target: StreamTarget;
  title: string;
}

export interface StreamProfile {
  uuid: string;
  name: string;
}
