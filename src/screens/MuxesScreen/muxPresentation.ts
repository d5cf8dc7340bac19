import type { IconName } from '@/components/Icon';
import type { Mux, MuxScanResult, MuxScanState } from '@/models/mux';
import type { ColorName } from '@/themes';

interface ScanSymbol {
  name: IconName;
  color: ColorName;
}

const SCAN_SYMBOLS: Record<MuxScanResult | Exclude<MuxScanState, 'idle'>, ScanSymbol> = {
  active: { name: 'radar', color: 'accent' },
  pending: { name: 'hourglass', color: 'textMuted' },
  none: { name: 'circle-dashed', color: 'textMuted' },
  ok: { name: 'circle-check', color: 'success' },
  partial: { name: 'triangle-alert', color: 'warning' },
  failed: { name: 'circle-x', color: 'record' },
  ignored: { name: 'circle-minus', color: 'textMuted' },
};

export function getScanSymbol({ scanState, scanResult }: Mux): ScanSymbol {
  return SCAN_SYMBOLS[scanState === 'idle' ? scanResult : scanState];
}

export function getReceptionIcon(mux: Mux | undefined): IconName {
  if (mux?.frequencyHz === undefined) {
    return 'globe';
  }
  if (mux.deliverySystem?.includes('-S')) {
    return 'satellite-dish';
  }
  return mux.deliverySystem?.includes('-C') ? 'cable' : 'radio-tower';
}
