export interface CastReceiver {
  name: string;
}

export type CastEvent =
  | { type: 'receiverFound'; receiver: CastReceiver }
  /** Transcoding or playback failed, and the session has ended. */
  | { type: 'failed' };

export interface CastService {
  /** Starts the search. Each result is a `receiverFound` event. */
  discover(): void;
  /** Plays `url` on the receiver found last, replacing any session. Resolves once it plays. */
  start(url: string): Promise<void>;
  stop(): Promise<void>;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (event: CastEvent) => void): () => void;
}
