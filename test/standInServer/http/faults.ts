import type { RequestHandler, Response } from 'express';

import type { ServerContext } from '../context';
import { getRecordedRequest, type RecordedRequest } from './recordRequests';
import { formatHtmlPage, sendErrorPage, sendText } from './responses';

export type FaultKind =
  /** Never responds. */
  | 'hang'
  /** Handles the request normally once the fault is removed. */
  | 'hold'
  /** Closes the connection in the middle of the body. */
  | 'cutBody'
  | 'serverError'
  /** Responds 200 with a page that is not from Tvheadend. */
  | 'html'
  /** Responds with `status` and `body`. */
  | 'rawBody'
  /** Applies an authorised request, then closes the connection without a response. */
  | 'dropResponse';

export interface Fault {
  kind: FaultKind;
  /** A prefix of the path or a pattern. The default matches every request. */
  path?: string | RegExp;
  matchRequest?: (request: RecordedRequest) => boolean;
  /** How many requests it affects. The default is all until it is removed. */
  count?: number;
  status?: number;
  body?: string | Uint8Array;
}

export interface ActiveFault extends Fault {
  remainingCount: number;
  resumeCallbacks: (() => void)[];
}

export function removeFault({ faults }: ServerContext, fault: ActiveFault): void {
  faults.delete(fault);
  fault.resumeCallbacks.splice(0).forEach(resumeRequest => resumeRequest());
}

export function addFault({ faults }: ServerContext, fault: Fault): ActiveFault {
  const activeFault = { ...fault, remainingCount: fault.count ?? Infinity, resumeCallbacks: [] };
  faults.add(activeFault);
  return activeFault;
}

function isMatch(fault: ActiveFault, request: RecordedRequest): boolean {
  const { path = '', matchRequest = () => true } = fault;
  const isPathMatch =
    typeof path === 'string' ? request.path.startsWith(path) : path.test(request.path);
  return fault.remainingCount > 0 && isPathMatch && matchRequest(request);
}

export function takeFault(
  { faults }: ServerContext,
  request: RecordedRequest,
  stage: 'beforeHandler' | 'afterHandler',
): ActiveFault | undefined {
  const fault = [...faults]
    .filter(({ kind }) => (kind === 'dropResponse') === (stage === 'afterHandler'))
    .find(candidate => isMatch(candidate, request));
  if (fault) {
    fault.remainingCount -= 1;
  }
  return fault;
}

function sendCutBody(response: Response): void {
  const partialBody = '{"entries":[{"uuid":"';
  response.writeHead(200, {
    'Content-Type': 'application/json',
    'Content-Length': partialBody.length * 100,
  });
  response.write(partialBody, () => response.destroy());
}

export function applyFaults(context: ServerContext): RequestHandler {
  return (_request, response, next) => {
    const fault = takeFault(context, getRecordedRequest(response), 'beforeHandler');
    switch (fault?.kind) {
      case 'hang':
        break;
      case 'hold':
        fault.resumeCallbacks.push(next);
        break;
      case 'cutBody':
        sendCutBody(response);
        break;
      case 'serverError':
        sendErrorPage(response, 500);
        break;
      case 'html':
        sendText(response, 'text/html', formatHtmlPage('Router', '<H1>Welcome</H1>'));
        break;
      case 'rawBody':
        response.status(fault.status ?? 200).type('json');
        response.end(fault.body);
        break;
      default:
        next();
    }
  };
}
