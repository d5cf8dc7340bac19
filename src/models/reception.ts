import { clampValue } from '@/utils/clampValue';

import type { SignalMeasurement } from './serverStatus';

export type SignalQuality = 'good' | 'fair' | 'poor';

interface SignalRating {
  /** From 0 to 1. */
  fraction: number;
  quality: SignalQuality;
}

interface Tuning {
  frequencyHz: number;
  /** Present for a satellite mux: H, V, L or R. */
  polarisation?: string;
}

const HZ_PER_MEGAHERTZ = 1_000_000;
const MUX_NAME_PATTERN = /^(\d+(?:\.\d+)?)(?:MHz|([HVLR]))(?: |$)/;

const METER_RANGES = {
  percent: { min: 0, max: 100 },
  dBm: { min: -95, max: -35 },
  dB: { min: 0, max: 40 },
};

/** Satellite modulation is decoded at about half the SNR that terrestrial and cable need. */
const SATELLITE_SNR_RANGE = { min: 0, max: 20 };

const MIN_GOOD_FRACTION = 0.55;
const MIN_FAIR_FRACTION = 0.35;

/** Reads the name that the server gives to a DVB mux: `506MHz`, or `11493.75H in Astra`. */
export function parseTuning(muxName: string): Tuning | undefined {
  const [, megahertz, polarisation] = MUX_NAME_PATTERN.exec(muxName) ?? [];
  return megahertz === undefined
    ? undefined
    : { frequencyHz: Math.round(Number(megahertz) * HZ_PER_MEGAHERTZ), polarisation };
}

export function rateSignal({ value, unit }: SignalMeasurement, isSatellite: boolean): SignalRating {
  const { min, max } = unit === 'dB' && isSatellite ? SATELLITE_SNR_RANGE : METER_RANGES[unit];
  const fraction = clampValue((value - min) / (max - min), 0, 1);
  if (fraction >= MIN_GOOD_FRACTION) {
    return { fraction, quality: 'good' };
  }
  return { fraction, quality: fraction >= MIN_FAIR_FRACTION ? 'fair' : 'poor' };
}
