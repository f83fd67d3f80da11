import {
  ACTIVE_REFRESH_INTERVAL_MS,
  IDLE_REFRESH_INTERVAL_MS,
  MAX_RETRY_DELAY_MS,
  MIN_RETRY_DELAY_MS,
} from '../../constants/sync';
import { serializeTask } from './serialize-task';

const TICKS_PER_IDLE_REFRESH =
  IDLE_REFRESH_INTERVAL_MS / ACTIVE_REFRESH_INTERVAL_MS;

export type SendResult = 'sent' | 'failed' | 'idle';

/** The steps that the loop schedules. They own the state; the loop owns the timers. */
export interface SyncSteps {
  sendNextOperation(): Promise<SendResult>;
  /** Resolves to false when the request failed. */
  refreshSnapshot(): Promise<boolean>;
  needsFrequentRefresh(): boolean;
}

export interface SyncLoop {
  start(): void;
  stop(): void;
  /** Sends the pending operations, unless a retry is already scheduled. */
  sendOperations(): Promise<void>;
  /** Resets the backoff and sends the pending operations. */
  sendOperationsNow(): Promise<void>;
  /** Resolves after a snapshot request that started after this call, also when it failed. */
  refreshSnapshot(): Promise<void>;
  /** Runs `sendOperationsNow`, then `refreshSnapshot`. */
  sync(): Promise<void>;
}

function getRetryDelayMs(failureCount: number): number {
  return Math.min(
    MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}

export function createSyncLoop(steps: SyncSteps): SyncLoop {
  let isRunning = false;
  let failureCount = 0;
  let hasRefreshFailed = false;
  let isBackoffResetRequested = false;
  let tickCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let tickTimer: ReturnType<typeof setInterval> | undefined;

  function cancelRetry(): void {
    if (retryTimer !== undefined) {
      clearTimeout(retryTimer);
      retryTimer = undefined;
    }
  }

  function scheduleRetry(): void {
    failureCount += 1;
    retryTimer = setTimeout(() => {
      retryTimer = undefined;
      void retryOperations();
    }, getRetryDelayMs(failureCount));
  }

  /** A retry that succeeds ends an outage, during which the snapshot has aged. */
  async function retryOperations(): Promise<void> {
    await sendOperations();
    if (failureCount === 0) {
      await refreshSnapshot();
    }
  }

  const sendOperations = serializeTask('Sending operations', async () => {
    if (isBackoffResetRequested) {
      isBackoffResetRequested = false;
      failureCount = 0;
      cancelRetry();
    }
    while (isRunning && retryTimer === undefined) {
      const result = await steps.sendNextOperation();
      if (result === 'idle') {
        return;
      }
      if (result === 'sent') {
        failureCount = 0;
      } else if (isRunning) {
        scheduleRetry();
      }
    }
  });

  /** The next run applies the reset, so the failure of a request in flight cannot override it. */
  function sendOperationsNow(): Promise<void> {
    isBackoffResetRequested = true;
    return sendOperations();
  }

  // Independent of sendOperations, so that a stuck operation never delays the refresh.
  const refreshSnapshot = serializeTask('Refreshing the snapshot', async () => {
    if (!isRunning) {
      return;
    }
    const hasSucceeded = await steps.refreshSnapshot();
    if (hasSucceeded && hasRefreshFailed) {
      void sendOperationsNow();
    }
    hasRefreshFailed = !hasSucceeded;
  });

  function handleTick(): void {
    tickCount += 1;
    // A run that ended in an exception has scheduled no retry.
    void sendOperations();
    if (
      tickCount % TICKS_PER_IDLE_REFRESH === 0 ||
      steps.needsFrequentRefresh()
    ) {
      void refreshSnapshot();
    }
  }

  return {
    start() {
      isRunning = true;
      tickTimer ??= setInterval(handleTick, ACTIVE_REFRESH_INTERVAL_MS);
    },
    stop() {
      isRunning = false;
      cancelRetry();
      if (tickTimer !== undefined) {
        clearInterval(tickTimer);
        tickTimer = undefined;
      }
    },
    sendOperations,
    sendOperationsNow,
    refreshSnapshot,
    async sync() {
      await sendOperationsNow();
      await refreshSnapshot();
    },
  };
}
