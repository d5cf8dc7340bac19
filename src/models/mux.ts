export type MuxScanState = 'idle' | 'pending' | 'active';

export type MuxScanResult = 'none' | 'ok' | 'failed' | 'partial' | 'ignored';

export interface Mux {
  uuid: string;
  networkUuid: string;
  networkName: string;
  name: string;
  /** Absent for IPTV. */
  frequencyHz?: number;
  /** Such as `DVB-S2`. */
  deliverySystem?: string;
  isEnabled: boolean;
  scanState: MuxScanState;
  scanResult: MuxScanResult;
  serviceCount?: number;
}
