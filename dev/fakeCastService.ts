import type { CastEvent, CastReceiver, CastService } from '@/services/cast/CastService';

export const FAKE_CAST_RECEIVER: CastReceiver = { name: 'Kitchen display' };

export interface FakeCastService extends CastService {
  /** The URL that the receiver is playing. */
  readonly activeUrl: string | undefined;
  /** While true, `start` rejects. */
  shouldFailStart: boolean;
  /** Ends the session with a `failed` event, as a transcoding failure does. */
  failSession(): void;
  /** Emits `receiverFound`, as a receiver that joins the network does. */
  announceReceiver(): void;
}

export function createFakeCastService({ hasReceiver = true } = {}): FakeCastService {
  const listeners = new Set<(event: CastEvent) => void>();
  let activeUrl: string | undefined;

  function emitEvent(event: CastEvent): void {
    listeners.forEach(listener => listener(event));
  }

  const service: FakeCastService = {
    get activeUrl() {
      return activeUrl;
    },
    shouldFailStart: false,
    discover() {
      if (hasReceiver) {
        service.announceReceiver();
      }
    },
    async start(url) {
      activeUrl = undefined;
      if (service.shouldFailStart) {
        throw new Error('start failed because shouldFailStart is true');
      }
      activeUrl = url;
    },
    async stop() {
      activeUrl = undefined;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    failSession() {
      activeUrl = undefined;
      emitEvent({ type: 'failed' });
    },
    announceReceiver() {
      emitEvent({ type: 'receiverFound', receiver: FAKE_CAST_RECEIVER });
    },
  };
  return service;
}
