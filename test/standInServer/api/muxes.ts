import type { Call } from '../http/route';
import type { StandInMux, StandInVersion } from '../types';
import { includeSince, isAtLeast } from '../versions';
import { createGrid, type Row } from './grid';

const ENABLED_CODES = { enabled: 1, disabled: 0, ignored: -1 };
const SCAN_RESULT_CODES = { none: 0, ok: 1, failed: 2, partial: 3, ignored: 4 };
const SCAN_RESULT_CODES_4_0 = { ...SCAN_RESULT_CODES, partial: 1, ignored: 0 };
const SCAN_STATE_CODES = { idle: 0, pending: 1, active: 3 };
const SCAN_STATE_CODES_BEFORE_4_3 = { ...SCAN_STATE_CODES, active: 2 };

function formatDeliverySystem(version: StandInVersion, { deliverySystem }: StandInMux): string {
  if (isAtLeast(version, '4.2')) {
    return deliverySystem;
  }
  return deliverySystem === 'DVB-C' ? 'DVBC/ANNEX_A' : deliverySystem.replace('-', '');
}

function formatTuning(version: StandInVersion, mux: StandInMux): Row {
  if (mux.deliverySystem === 'IPTV') {
    return { iptv_url: `http://iptv.example/${mux.uuid}`, iptv_muxname: mux.name, priority: 0 };
  }
  return {
    delsys: formatDeliverySystem(version, mux),
    frequency: mux.frequency,
    polarisation: mux.polarisation,
    constellation: 'NONE',
    fec: 'NONE',
  };
}

function formatMux(version: StandInVersion, mux: StandInMux, networkName?: string): Row {
  const scanStateCodes = isAtLeast(version, '4.3') ? SCAN_STATE_CODES : SCAN_STATE_CODES_BEFORE_4_3;
  return {
    uuid: mux.uuid,
    ...formatTuning(version, mux),
    enabled: mux.enabled === 'enabled',
    epg: 1,
    network: networkName,
    network_uuid: mux.networkUuid,
    name: mux.name,
    onid: 65535,
    tsid: 65535,
    scan_state: scanStateCodes[mux.scanState],
    scan_result: SCAN_RESULT_CODES_4_0[mux.scanResult],
    num_svc: mux.serviceCount,
    num_chn: mux.channelCount,
    pmt_06_ac3: 0,
    ...includeSince(version, '4.2', {
      enabled: ENABLED_CODES[mux.enabled],
      scan_result: SCAN_RESULT_CODES[mux.scanResult],
      tsid_zero: false,
      eit_tsid_nocheck: false,
      sid_filter: 0,
    }),
    ...includeSince(version, '4.3', { created: 0, scan_first: 0, scan_last: 0 }),
  };
}

export function getMuxGrid(call: Call): object {
  const { networks, muxes } = call.context.data;
  const networkNames = new Map(networks.map(({ uuid, name }) => [uuid, name]));
  return createGrid(
    call,
    muxes.map(mux => formatMux(call.version, mux, networkNames.get(mux.networkUuid))),
  );
}
