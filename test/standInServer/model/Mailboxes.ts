import { randomBytes } from 'node:crypto';

import { ExpiringTokens } from '../auth/ExpiringTokens';

const MAILBOX_LIFETIME_MS = 60_000;

export interface CometMessage {
  notificationClass: string;
  [field: string]: unknown;
}

export interface Mailbox {
  id: string;
  isAdmin: boolean;
  messages: CometMessage[];
  lastDiskSpaceUpdateMs: number;
  /** Set while a poll waits for messages. */
  onMessage?: () => void;
}

export class Mailboxes extends ExpiringTokens<Mailbox> {
  create(isAdmin: boolean, nowMs: number): Mailbox {
    const id = randomBytes(20).toString('hex');
    const mailbox = { id, isAdmin, messages: [], lastDiskSpaceUpdateMs: nowMs };
    this.renew(mailbox);
    return mailbox;
  }

  renew(mailbox: Mailbox): void {
    this.set(mailbox.id, mailbox, MAILBOX_LIFETIME_MS);
  }
}
