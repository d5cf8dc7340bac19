import { z } from 'zod';

import type { Mux } from '@/models/mux';
import type { TunerInput } from '@/models/serverStatus';

import {
  optionalFlag,
  optionalNumber,
  optionalPositiveNumber,
  optionalText,
  parseRows,
} from '../common/responses';

const adapterRowSchema = z.object({
  identifier: z.string().min(1),
  name: z.string(),
  type: optionalText,
  currentMux: optionalText,
  /** Percent. */
  signal: optionalNumber,
  /** Decibels. 0 when the driver does not measure it. */
  snr: optionalPositiveNumber,
});

export type AdapterRow = z.infer<typeof adapterRowSchema>;

const muxRowSchema = z.object({
  id: z.string().min(1),
  enabled: optionalFlag,
  network: optionalText,
  /** Such as `506,000 kHz`. */
  freq: optionalText,
  fe_status: optionalText,
});

export function parseAdapters(body: string): AdapterRow[] {
  return parseRows(body, adapterRowSchema);
}

export function convertAdapterRow(row: AdapterRow): TunerInput {
  const isTuned = row.currentMux !== undefined;
  return {
    id: row.identifier,
    name: row.name,
    streamName: row.currentMux,
    signal:
      isTuned && row.signal !== undefined ? { value: row.signal, unit: 'percent' } : undefined,
    snr: isTuned && row.snr !== undefined ? { value: row.snr, unit: 'dB' } : undefined,
  };
}

/** 3.x has no networks. Muxes are grouped by adapter and by the broadcast network name. */
export function parseMuxes(body: string, adapter: AdapterRow): Mux[] {
  return parseRows(body, muxRowSchema).map(row => {
    const kilohertz = Number(/^([\d,]+) kHz/.exec(row.freq ?? '')?.[1]?.replace(/,/g, ''));
    return {
      uuid: row.id,
      networkUuid: `${adapter.identifier}/${row.network ?? ''}`,
      networkName: row.network ?? adapter.name,
      name: row.freq ?? row.id,
      frequencyHz: kilohertz > 0 ? kilohertz * 1000 : undefined,
      isEnabled: row.enabled ?? true,
      scanState: 'idle',
      scanResult: convertFrontendStatus(row.fe_status),
    };
  });
}

function convertFrontendStatus(status = 'unknown'): Mux['scanResult'] {
  switch (status.toLowerCase()) {
    case 'ok':
      return 'ok';
    case 'unknown':
      return 'none';
    default:
      return 'failed';
  }
}
