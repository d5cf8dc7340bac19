import type { Row } from '../api/grid';
import { formatSubscription } from '../api/status';
import { createInput, deriveUuid } from '../builders';
import type { ServerContext } from '../context';
import { simulateCrash } from '../http/crash';
import { requireValue, type Call } from '../http/route';
import { getSubscriptions } from '../model/subscriptions';
import type { StandInInput, StandInMux } from '../types';
import { includeSince } from '../versions';
import { requireOperation } from './channels';

const MAX_RELATIVE_SIGNAL = 65_535;
const IDLE_ADAPTER = createInput({
  uuid: deriveUuid('idle adapter'),
  stream: undefined,
  signalScale: 0,
  snrScale: 0,
});

function getDvbMuxes({ data }: ServerContext): StandInMux[] {
  return data.muxes.filter(mux => mux.deliverySystem !== 'IPTV');
}

/** Muxes belong to an adapter in these versions, so the first one holds them all. */
function getAdapterInputs(context: ServerContext): StandInInput[] {
  const inputs = context.data.inputs.filter(input => !input.name.startsWith('IPTV'));
  return inputs.length === 0 && getDvbMuxes(context).length > 0 ? [IDLE_ADAPTER] : inputs;
}

/** A signal in dBm is mapped linearly from -100 dBm (0) to 0 dBm (100). */
function calculateSignalPercent({ signal, signalScale }: StandInInput): number {
  const percentByScale = { 0: 0, 1: (100 * signal) / MAX_RELATIVE_SIGNAL, 2: 100 + signal / 1000 };
  return Math.round(percentByScale[signalScale]);
}

export function getAdapters({ context, version }: Call): object {
  const entries = getAdapterInputs(context).map((input, index) => ({
    identifier: input.uuid,
    name: input.name,
    type: 'dvb',
    services: 0,
    muxes: index === 0 ? getDvbMuxes(context).length : 0,
    initialMuxes: 0,
    // 3.2 omits the field for an idle adapter.
    ...includeSince(version, '3.2', { currentMux: input.stream }),
    ...includeSince(version, '3.4', {
      currentMux: input.stream ?? '',
      signal: calculateSignalPercent(input),
      snr: input.snrScale === 2 ? input.snr / 1000 : 0,
      ber: 0,
      unc: 0,
      uncavg: 0,
    }),
  }));
  return { entries };
}

function formatMux({ context, params, version }: Call, mux: StandInMux): Row {
  const frequencyKhz = (mux.frequency ?? 0) / (mux.deliverySystem.startsWith('DVB-S') ? 1 : 1000);
  const isScanned = mux.scanResult === 'ok';
  return {
    ...includeSince(version, '3.4', { adapterId: params.adapterId }),
    id: mux.uuid,
    enabled: Number(mux.enabled === 'enabled'),
    network: context.data.networks.find(({ uuid }) => uuid === mux.networkUuid)?.name ?? '',
    freq: `${frequencyKhz.toLocaleString('en-GB')} kHz`,
    mod: 'QAM64, 8MHz, 8k-mode',
    fe_status: isScanned ? 'Ok' : 'Unknown',
    pol: mux.polarisation === 'V' ? 'Vertical' : 'Horizontal',
    muxid: isScanned ? 1 : undefined,
    quality: 100,
  };
}

export function getMuxes(call: Call): object | void {
  const { context, params } = call;
  if (params.op === undefined) {
    return simulateCrash(call.response);
  }
  requireOperation(call, 'get');
  const adapters = getAdapterInputs(context);
  const adapter = adapters.find(({ uuid }) => uuid === params.adapterId);
  const muxes = requireValue(adapter, 404) === adapters[0] ? getDvbMuxes(context) : [];
  return { entries: muxes.map(mux => formatMux(call, mux)) };
}

export function getSubscriptionList(call: Call): object {
  return { entries: getSubscriptions(call.context).map(entry => formatSubscription(call, entry)) };
}
