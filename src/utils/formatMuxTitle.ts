import { t } from 'i18next';

import type { Mux } from '@/models/mux';
import { parseTuning } from '@/models/reception';

import type { Formatters } from './formatters';

/** `586 MHz`, `11.494 GHz H`, or the name of a mux without a frequency. */
export function formatMuxTitle(
  { name, frequencyHz }: Mux,
  { formatFrequency }: Formatters,
): string {
  if (frequencyHz === undefined) {
    return name || t('muxes:unnamedMux');
  }
  const polarisation = parseTuning(name)?.polarisation;
  const frequency = formatFrequency(frequencyHz);
  return polarisation ? `${frequency} ${polarisation}` : frequency;
}
