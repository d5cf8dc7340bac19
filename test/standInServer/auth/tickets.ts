import { randomBytes } from 'node:crypto';

import type { Call } from '../http/route';
import { isAtLeast } from '../versions';

export const TICKET_LIFETIME_SECONDS = 300;

/** The ticket is reusable and opens only `path`. */
export function issueTicket({ context, access }: Call, path: string): string {
  const hexDigits = randomBytes(20).toString('hex');
  const ticket = isAtLeast(context.settings.version, '4.3') ? hexDigits : hexDigits.toUpperCase();
  context.tickets.set(ticket, { path, username: access.username }, TICKET_LIFETIME_SECONDS * 1000);
  return ticket;
}
