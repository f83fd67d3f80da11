import type { Adapters, KeyValueStore } from '../../src/adapters/types';
import { ROLLBACK_REPLY_COUNT } from '../../src/constants/sync';
import type { Snapshot } from '../../src/types/api';
import { createTestAdapters } from '../adapters';
import { signInDevice, startDevice } from '../device';
import {
  buildErrorReply,
  createNetworkSwitches,
  type InMemoryServer,
  type NetworkSwitches,
  type ServerRequest,
} from '../server';
import type { NetworkMode } from './actions';

const SWITCHES_BY_MODE: Record<NetworkMode, Partial<NetworkSwitches>> = {
  healthy: {},
  offline: { isOffline: true },
  captivePortal: { hasCaptivePortal: true },
  serverError: {
    interceptRequest: () => buildErrorReply(503, 'database_unavailable'),
  },
  slow: { latencyMs: 3000 },
  timeout: { latencyMs: 60_000 },
  lostReplies: { losesReply: () => true },
  lostWriteReplies: { losesReply: request => request.method === 'POST' },
};

/** After `kill`, the process writes nothing and sends nothing, whatever it was waiting for. */
function createProcess(adapters: Adapters) {
  let isKilled = false;
  const neverSettled = new Promise<never>(() => {});
  const guardStore = (store: KeyValueStore): KeyValueStore => ({
    ...store,
    set: (key, value) => isKilled || store.set(key, value),
    remove: key => isKilled || store.remove(key),
  });
  const { storage, secureStore, httpAdapter } = adapters;
  const processAdapters: Adapters = {
    ...adapters,
    storage: {
      cache: guardStore(storage.cache),
      queue: guardStore(storage.queue),
      device: guardStore(storage.device),
    },
    secureStore: {
      ...secureStore,
      write: secret => (isKilled ? neverSettled : secureStore.write(secret)),
    },
    httpAdapter: config => (isKilled ? neverSettled : httpAdapter!(config)),
  };
  return {
    adapters: processAdapters,
    kill() {
      isKilled = true;
    },
  };
}

export async function startSimulatedDevice(
  server: InMemoryServer,
  deviceId: string,
) {
  const network = createNetworkSwitches();
  const adapters = createTestAdapters({
    httpAdapter: server.createHttpAdapter(network),
  });
  adapters.deviceInfo.getDeviceId = async () => deviceId;

  let appProcess = createProcess(adapters);
  let staleSnapshot: Snapshot | null = null;
  let staleReplyCount = 0;

  function interceptSnapshot(request: ServerRequest) {
    if (!staleSnapshot || !request.path.endsWith('/snapshot')) {
      return undefined;
    }
    const body = staleSnapshot;
    staleSnapshot = null;
    return { status: 200, body };
  }

  const device = {
    runtime: await startDevice(appProcess.adapters),
    queueStore: adapters.storage.queue,

    setNetwork(mode: NetworkMode) {
      Object.assign(
        network,
        createNetworkSwitches(),
        { interceptRequest: interceptSnapshot },
        SWITCHES_BY_MODE[mode],
      );
    },

    /** Answers the next snapshot request with `snapshot`, too rarely to pass for a restored database. */
    serveStaleSnapshot(snapshot: Snapshot) {
      staleReplyCount += 1;
      staleSnapshot = staleReplyCount < ROLLBACK_REPLY_COUNT ? snapshot : null;
    },

    kill() {
      appProcess.kill();
      device.runtime.stop();
    },

    async restart() {
      device.kill();
      appProcess = createProcess(adapters);
      device.runtime = await startDevice(appProcess.adapters);
    },
  };
  device.setNetwork('healthy');
  await signInDevice(device.runtime);
  return device;
}

export type SimulatedDevice = Awaited<ReturnType<typeof startSimulatedDevice>>;
