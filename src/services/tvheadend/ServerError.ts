import type { Failure, ServerFailureKind } from '@/models/failure';

/** `message` is for developers and never contains a password or a ticket. */
export class ServerError extends Error {
  override readonly name = 'ServerError';

  constructor(
    readonly kind: ServerFailureKind,
    message: string,
    readonly httpStatus?: number,
  ) {
    super(message);
  }
}

export function toFailure(error: unknown): Failure {
  return error instanceof ServerError
    ? { kind: error.kind, httpStatus: error.httpStatus }
    : { kind: 'unexpected' };
}

export function isServerError(error: unknown, ...kinds: ServerFailureKind[]): error is ServerError {
  return error instanceof ServerError && kinds.includes(error.kind);
}
