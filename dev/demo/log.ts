const LOG_INTERVAL_MS = 2000;

export const DEMO_LOG_LINES = [
  'mpegts: 586MHz in Rooftop aerial - tuning on DVB-T2 #0',
  'subscription: 01A4: "epggrab" subscribing to mux "586MHz", weight: 4, adapter: "DVB-T2 #0"',
  'epggrab: EIT: DVB Grabber - guide updated, 412 events',
  'linuxdvb: DVB-S2 #1 - weak signal, SNR 9.4 dB',
  'TS: Satellite dish/11494H/Arena: H264 @ #5500 Continuity counter error (total 14)',
  'subscription: 01A4: "epggrab" unsubscribing',
  'dvr: entry "Evening News" on "North News" scheduled for recording',
  'htsp: 192.168.1.34 [ Kodi Media Center ]: Identified as user "bedroom"',
  'mpegts: 11836H in Satellite dish - scan complete',
  'epgdb: snapshot start',
  'epgdb: stored (size 1843220)',
  'imagecache: 28 images are up to date',
];

/** Emits DEMO_LOG_LINES in a cycle. Returns the function that stops it. */
export function startDemoLog(emitLogLine: (text: string) => void): () => void {
  let lineCount = 0;
  const timer = setInterval(() => {
    emitLogLine(DEMO_LOG_LINES[lineCount % DEMO_LOG_LINES.length] ?? '');
    lineCount += 1;
  }, LOG_INTERVAL_MS);
  return () => clearInterval(timer);
}
