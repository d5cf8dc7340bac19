import { format } from 'date-fns/format';

import type { ServerContext } from '../context';
import type { StandInVersion } from '../types';
import { isAtLeast } from '../versions';
import type { CometMessage, Mailbox } from './Mailboxes';

const ADMIN_ONLY_CLASSES = ['input_status', 'logmessage', 'subscriptions'];

export function mayReceive(
  version: StandInVersion,
  mailbox: Mailbox,
  message: CometMessage,
): boolean {
  if (mailbox.isAdmin || !isAtLeast(version, '4.2')) {
    return true;
  }
  return isAtLeast(version, '4.3') && !ADMIN_ONLY_CLASSES.includes(message.notificationClass);
}

export function emitNotification(context: ServerContext, message: CometMessage): void {
  for (const mailbox of context.mailboxes.getAll()) {
    if (mayReceive(context.settings.version, mailbox, message)) {
      mailbox.messages.push(message);
      mailbox.onMessage?.();
    }
  }
}

function getTimestampPattern(version: StandInVersion): string {
  if (isAtLeast(version, '4.0')) {
    return 'yyyy-MM-dd HH:mm:ss.SSS';
  }
  return version === '3.4' ? 'MMM dd HH:mm:ss.SSS' : 'MMM dd HH:mm:ss';
}

export function emitLogLine(context: ServerContext, text: string): void {
  const { version, getNowMs } = context.settings;
  const logtxt = `${format(getNowMs(), getTimestampPattern(version))} ${text}`;
  emitNotification(context, { notificationClass: 'logmessage', logtxt });
}
