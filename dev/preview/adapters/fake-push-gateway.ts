import type { PushGateway } from '../../../src/adapters/types';

/** After `register()`, `eventTarget.dispatchEvent(new Event('push-message'))` delivers a message. */
export function createFakePushGateway(eventTarget: EventTarget): PushGateway {
  const listeners = new Set<() => void>();
  const deliverMessage = (): void => listeners.forEach(listener => listener());
  return {
    async register() {
      eventTarget.addEventListener('push-message', deliverMessage);
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
