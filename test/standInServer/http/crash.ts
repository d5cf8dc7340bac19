import type { Response } from 'express';

import { getRecordedRequest } from './recordRequests';

/** Flags a request that would crash or hang a real server, and closes its connection. */
export function simulateCrash(response: Response): void {
  getRecordedRequest(response).isCrash = true;
  response.destroy();
}
