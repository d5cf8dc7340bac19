import { z } from 'zod';

import type { Mux, MuxScanResult, MuxScanState } from '@/models/mux';
import type { SignalMeasurement, TunerInput } from '@/models/serverStatus';

import {
  optionalFlag,
  optionalNumber,
  optionalPositiveNumber,
  optionalText,
  parseRows,
  selectValidRows,
} from '../common/responses';
import { isAtLeast, type Version } from '../common/version';

const RELATIVE_SCALE = 1;
const DECIBEL_SCALE = 2;
const MAX_RELATIVE_VALUE = 65_535;

const SCAN_RESULTS: MuxScanResult[] = ['none', 'ok', 'failed', 'partial', 'ignored'];
const SCAN_STATES: MuxScanState[] = ['idle', 'pending', 'active'];
/** 4.3 inserts a state for muxes that wait for an idle scan. */
const SCAN_STATES_4_3: MuxScanState[] = ['idle', 'pending', 'pending', 'active'];

const inputRowSchema = z.object({
  uuid: z.string(),
  input: z.string(),
  stream: optionalText,
  bps: optionalNumber,
  signal: optionalNumber,
  signal_scale: optionalNumber,
  snr: optionalNumber,
  snr_scale: optionalNumber,
});

const inputUpdateSchema = inputRowSchema.extend({ notificationClass: z.literal('input_status') });

const muxRowSchema = z.object({
  uuid: z.string().min(1),
  name: optionalText,
  network: optionalText,
  network_uuid: optionalText,
  frequency: optionalPositiveNumber,
  delsys: optionalText,
  enabled: optionalFlag,
  scan_state: optionalNumber,
  scan_result: optionalNumber,
  num_svc: optionalNumber,
});

export const MUX_FIELD_LIST = Object.keys(muxRowSchema.shape).join(',');

export function parseInputs(body: string): TunerInput[] {
  return parseRows(body, inputRowSchema).map(convertInputRow);
}

export function selectInputUpdates(cometMessages: unknown[]): TunerInput[] {
  return selectValidRows(cometMessages, inputUpdateSchema).map(convertInputRow);
}

function convertInputRow(row: z.infer<typeof inputRowSchema>): TunerInput {
  return {
    id: row.uuid,
    name: row.input,
    streamName: row.stream,
    bitsPerSecond: row.stream === undefined ? undefined : row.bps,
    signal: convertMeasurement(row.signal, row.signal_scale, 'dBm'),
    snr: convertMeasurement(row.snr, row.snr_scale, 'dB'),
  };
}

export function parseMuxes(body: string, version: Version): Mux[] {
  const scanStates = isAtLeast(version, { major: 4, minor: 3 }) ? SCAN_STATES_4_3 : SCAN_STATES;
  return parseRows(body, muxRowSchema).map(row => {
    const deliverySystem = normalizeDeliverySystem(row.delsys);
    const isKilohertz = /^(DVB|ISDB)-S/.test(deliverySystem ?? '');
    return {
      uuid: row.uuid,
      networkUuid: row.network_uuid ?? row.network ?? '',
      networkName: row.network ?? '',
      name: row.name ?? '',
      frequencyHz: row.frequency && row.frequency * (isKilohertz ? 1000 : 1),
      deliverySystem,
      isEnabled: row.enabled ?? true,
      scanState: scanStates[row.scan_state ?? 0] ?? 'idle',
      scanResult: SCAN_RESULTS[row.scan_result ?? 0] ?? 'none',
      serviceCount: row.num_svc,
    };
  });
}

function convertMeasurement(
  value: number | undefined,
  scale: number | undefined,
  decibelUnit: 'dB' | 'dBm',
): SignalMeasurement | undefined {
  if (value !== undefined && scale === RELATIVE_SCALE) {
    return { value: (value / MAX_RELATIVE_VALUE) * 100, unit: 'percent' };
  }
  if (value !== undefined && scale === DECIBEL_SCALE) {
    return { value: value / 1000, unit: decibelUnit };
  }
  return undefined;
}

/** 4.0 writes `DVBS2` and `DVBC/ANNEX_A` for `DVB-S2` and `DVB-C`. */
function normalizeDeliverySystem(name: string | undefined): string | undefined {
  return name?.replace(/^(DVB|ISDB)(?=[A-Z])/, '$1-').replace(/[/_]ANNEX_A$/, '');
}
