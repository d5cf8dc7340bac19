import type { MediaCentreFailureKind } from '@/models/mediaCentre';

/** `message` is for developers and never contains a password. */
export class MediaCentreError extends Error {
  override readonly name = 'MediaCentreError';

  constructor(
    readonly kind: MediaCentreFailureKind,
    message: string,
  ) {
    super(message);
  }
}
