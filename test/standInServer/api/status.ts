import { getServerSeconds, type ServerContext } from '../context';
import type { Call } from '../http/route';
import { emitNotification } from '../model/notifications';
import { getSubscriptions } from '../model/subscriptions';
import type { StandInInput, StandInSubscription, StandInVersion } from '../types';
import { getSoftwareVersion, includeSince, isAtLeast } from '../versions';
import type { Row } from './grid';

const API_VERSIONS: Partial<Record<StandInVersion, number>> = { '4.0': 15, '4.2': 19, '4.3': 20 };

export function getServerInfo({ context: { settings }, version }: Call): object {
  return {
    sw_version: getSoftwareVersion(settings),
    api_version: settings.apiVersion ?? API_VERSIONS[version],
    name: 'Tvheadend',
    webroot: settings.webRoot || undefined,
    capabilities: ['tvadapters', 'trace'],
    ...includeSince(version, '4.3', {
      capabilities: ['caclient', 'tvadapters', 'trace', 'libav'],
      build_timestamp: '2027-01-11T03:32:42+0000',
    }),
  };
}

function createStatusList(entries: Row[]): object {
  return { entries, totalCount: entries.length };
}

function formatInput(input: StandInInput): Row {
  return {
    uuid: input.uuid,
    input: input.name,
    stream: input.stream,
    subs: input.subscriptionCount,
    weight: input.subscriptionCount > 0 ? 100 : 0,
    signal: input.signal,
    signal_scale: input.signalScale,
    ber: 0,
    snr: input.snr,
    snr_scale: input.snrScale,
    unc: 0,
    bps: input.bitsPerSecond,
    te: 0,
    cc: input.continuityErrorCount ?? 0,
    ec_bit: 0,
    tc_bit: 0,
    ec_block: 0,
    tc_block: 0,
  };
}

export function emitInputStatus(context: ServerContext, input: StandInInput): void {
  emitNotification(context, {
    notificationClass: 'input_status',
    update: 1,
    ...formatInput(input),
  });
}

/** 4.0 has no row for an idle tuner. */
export function getInputs({ context, version }: Call): object {
  const inputs = context.data.inputs.filter(input => input.stream || isAtLeast(version, '4.2'));
  return createStatusList(inputs.map(formatInput));
}

export function formatSubscription(
  { context, version }: Call,
  subscription: StandInSubscription,
): Row {
  const { bytesPerSecond, client, start, title } = subscription;
  const totalBytes = bytesPerSecond * (getServerSeconds(context) - start);
  return {
    id: subscription.id,
    start,
    errors: subscription.errorCount,
    state: subscription.state,
    hostname: subscription.hostname,
    username: subscription.username,
    title: client ?? title,
    channel: subscription.channelName,
    service: subscription.service,
    ...includeSince(version, '4.2', {
      profile: subscription.profile,
      in: bytesPerSecond,
      out: bytesPerSecond,
      total_in: totalBytes,
      total_out: totalBytes,
    }),
    ...includeSince(version, '4.3', { title, client }),
  };
}

export function getSubscriptionList(call: Call): object {
  return createStatusList(
    getSubscriptions(call.context).map(subscription => formatSubscription(call, subscription)),
  );
}
