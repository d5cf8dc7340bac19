import { getRecordedRequest } from './recordRequests';
import type { Call } from './route';

/** Flags a request that would crash or hang a real server, and closes its connection. */
export function simulateCrash({ response }: Call): void {
  getRecordedRequest(response).isCrash = true;
  response.destroy();
}
