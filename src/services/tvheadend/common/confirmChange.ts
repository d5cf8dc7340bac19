import { isServerError, ServerError } from '../ServerError';

export interface Change<Result> {
  /** For the error message, such as `cancel entry 7`. */
  description: string;
  sendRequest(): Promise<unknown>;
  /** Reads the server's state, and resolves with undefined or false when it lacks the change. */
  readResult(): Promise<Result | undefined | false>;
}

/**
 * Sends a change and resolves only when the server's state shows it. The state also decides after
 * a failed request, because the server may have applied the change before the response was lost.
 */
export async function confirmChange<Result>(change: Change<Result>): Promise<Result> {
  let requestError: ServerError | undefined;
  try {
    await change.sendRequest();
  } catch (error) {
    if (!isServerError(error, 'timeout', 'unreachable', 'http')) {
      throw error;
    }
    requestError = error;
  }

  const result = await change.readResult();
  if (result === undefined || result === false) {
    throw (
      requestError ??
      new ServerError('notConfirmed', `Request to ${change.description} had no effect`)
    );
  }
  return result;
}
