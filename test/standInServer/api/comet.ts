import { clearTimeout, setTimeout } from 'node:timers';
import { setTimeout as sleep } from 'node:timers/promises';

import { TICKET_LIFETIME_SECONDS } from '../auth/tickets';
import { getServerSeconds, type ServerContext } from '../context';
import { hasRight, type Call } from '../http/route';
import type { Mailbox } from '../model/Mailboxes';
import { mayReceive } from '../model/notifications';
import { includeSince, isAtLeast } from '../versions';

/** The server delays each long poll, which batches the messages of a busy log. */
const BATCH_DELAY_MS = 100;
const DISK_SPACE_INTERVAL_MS = 15_000;

function formatDiskSpace({ data: { diskSpace } }: ServerContext): object {
  return {
    freediskspace: diskSpace.freeBytes,
    // It counts only the server's own recordings, so it is far below total minus free.
    useddiskspace: Math.round((diskSpace.totalBytes - diskSpace.freeBytes) / 10),
    totaldiskspace: diskSpace.totalBytes,
  };
}

function formatAccess(call: Call): object {
  const { context, version, access, request } = call;
  return {
    dvr: Number(hasRight(call, 'dvr')),
    admin: Number(hasRight(call, 'admin')),
    ...includeSince(version, '4.0', { username: access.username, address: request.ip }),
    ...includeSince(version, '4.2', {
      uilevel: 'basic',
      time: getServerSeconds(context),
      ...(hasRight(call, 'dvr') && formatDiskSpace(context)),
    }),
    ...includeSince(version, '4.3', {
      server_name: 'Tvheadend',
      ticket_expires: TICKET_LIFETIME_SECONDS,
    }),
  };
}

function createMailbox(call: Call): Mailbox {
  const { mailboxes, settings } = call.context;
  const { localAddress, localPort } = call.request.socket;
  const mailbox = mailboxes.create(hasRight(call, 'admin'), settings.getNowMs());
  mailbox.messages.push(
    { notificationClass: 'accessUpdate', ...formatAccess(call) },
    { notificationClass: 'setServerIpPort', ip: localAddress, port: localPort },
  );
  return mailbox;
}

function queueDiskSpaceUpdate({ context, version }: Call, mailbox: Mailbox): void {
  const nowMs = context.settings.getNowMs();
  const message = { notificationClass: 'diskspaceUpdate', ...formatDiskSpace(context) };
  const isDue = nowMs - mailbox.lastDiskSpaceUpdateMs >= DISK_SPACE_INTERVAL_MS;
  if (isDue && isAtLeast(version, '4.2') && mayReceive(version, mailbox, message)) {
    mailbox.lastDiskSpaceUpdateMs = nowMs;
    mailbox.messages.push(message);
  }
}

/** Resolves on a message, after `idlePollMs`, or when the connection closes. */
function waitForMessage({ context, response }: Call, mailbox: Mailbox): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, context.settings.idlePollMs);
    mailbox.onMessage = resolve;
    response.once('close', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

export async function pollMailbox(call: Call): Promise<object | undefined> {
  const { context, params, response } = call;
  const existingMailbox = context.mailboxes.get(params.boxid ?? '');
  const mailbox = existingMailbox ?? createMailbox(call);
  context.mailboxes.renew(mailbox);
  if (existingMailbox && params.immediate !== '1') {
    await sleep(BATCH_DELAY_MS, undefined, { ref: false });
    if (mailbox.messages.length === 0 && !response.destroyed) {
      await waitForMessage(call, mailbox);
    }
  }
  if (response.destroyed) {
    return undefined;
  }
  queueDiskSpaceUpdate(call, mailbox);
  return { boxid: mailbox.id, messages: mailbox.messages.splice(0) };
}
