import { z } from 'zod';

import { LOG_POLL_TIMEOUT_MS } from '@/configs/network';
import type { UserRights } from '@/models/server';

import { selectInputUpdates } from '../api/statusRows';
import { ACCESS_PATH, type HttpSession } from '../http/HttpSession';
import { ServerError } from '../ServerError';
import type { Notifications } from '../TvServerClient';
import { optionalFlag, optionalPositiveNumber, parseBody, selectValidRows } from './responses';

export interface Access {
  rights: UserRights;
  ticketLifetimeSeconds: number;
}

/** Only 4.3 has a setting for it, and reports it. */
const DEFAULT_TICKET_LIFETIME_SECONDS = 300;

/** Matches a ticket, and the persistent code of 4.3 after its parameter name. */
const SECRET_PATTERN = /\b[\da-f]{40}\b|(\b(?:ticket|auth)=)[^\s&"']+/gi;
const SECRET_MASK = '••••';

const pollSchema = z.object({ boxid: z.string(), messages: z.array(z.unknown()) });

const accessSchema = z.object({
  notificationClass: z.literal('accessUpdate'),
  admin: optionalFlag,
  dvr: optionalFlag,
  ticket_expires: optionalPositiveNumber,
});

const logMessageSchema = z.object({
  notificationClass: z.literal('logmessage'),
  logtxt: z.string(),
});

const diskSpaceSchema = z.object({
  freediskspace: z.number().nonnegative(),
  totaldiskspace: z.number().positive(),
});

export async function getAccess(session: HttpSession, signal?: AbortSignal): Promise<Access> {
  return parseAccess(await session.readWithLoginCheck(ACCESS_PATH, signal));
}

export async function pollNotifications(
  session: HttpSession,
  mailboxId: string | undefined,
  signal?: AbortSignal,
): Promise<Notifications> {
  const body = await session.read(
    '/comet/poll',
    { boxid: mailboxId, immediate: mailboxId === undefined ? 1 : 0 },
    { signal, timeoutMs: LOG_POLL_TIMEOUT_MS },
  );
  return parseNotifications(body);
}

export function parseAccess(body: string): Access {
  const [access] = selectValidRows(parseBody(body, pollSchema).messages, accessSchema);
  if (!access) {
    throw new ServerError('invalidResponse', 'The first comet response has no accessUpdate');
  }
  return {
    rights: { isAdmin: access.admin ?? false, canRecord: access.dvr ?? false },
    ticketLifetimeSeconds: access.ticket_expires ?? DEFAULT_TICKET_LIFETIME_SECONDS,
  };
}

export function parseNotifications(body: string): Notifications {
  const { boxid, messages } = parseBody(body, pollSchema);
  const disk = selectValidRows(messages, diskSpaceSchema).at(-1);
  return {
    mailboxId: boxid,
    logLines: selectValidRows(messages, logMessageSchema).map(({ logtxt }) =>
      logtxt.replace(SECRET_PATTERN, `$1${SECRET_MASK}`),
    ),
    diskSpace: disk && { freeBytes: disk.freediskspace, totalBytes: disk.totaldiskspace },
    inputUpdates: selectInputUpdates(messages),
  };
}
