import type { BrowserContext, Page } from '@playwright/test';
import { GYM_TIME_ZONE } from '../../dev/server/gym-client';
import type { ServerProcess } from '../../dev/server/start-server';
import { getGymInstantMs } from '../../src/utils/gym-time';

/** Every test starts on this Monday at 17:50, gym time. */
export const TODAY = '2027-01-11';
export const START_TIME_MS = getGymInstantMs(TODAY, '17:50', GYM_TIME_ZONE);

const LONGEST_ANIMATION_MS = 600;

const pausedContexts = new WeakSet<BrowserContext>();

async function pauseContext(context: BrowserContext): Promise<void> {
  const [page] = context.pages();
  if (!page || pausedContexts.has(context)) {
    return;
  }
  // `pauseAt` rejects a time in the past, so the time is fixed until the pause has begun.
  const timeMs = await page.evaluate(() => Date.now());
  await context.clock.setFixedTime(timeMs);
  await context.clock.pauseAt(timeMs);
  await context.clock.setSystemTime(timeMs);
  pausedContexts.add(context);
}

async function resumeContext(context: BrowserContext): Promise<void> {
  await context.clock.resume();
  pausedContexts.delete(context);
}

/** react-native-web animates a modal with CSS, which the page's clock does not control. */
function finishCssAnimations(): void {
  document
    .getAnimations()
    .filter(({ effect }) => effect?.getComputedTiming().endTime !== Infinity)
    .forEach(animation => animation.finish());
}

/** Runs `action` with the animations finished and the timers paused, so that a timed screen stays open. */
export async function runOnSettledPage(
  page: Page,
  action: () => Promise<void>,
): Promise<void> {
  const context = page.context();
  const wasPaused = pausedContexts.has(context);
  await pauseContext(context);
  await context.clock.runFor(LONGEST_ANIMATION_MS);
  await page.evaluate(finishCssAnimations);
  await action();
  if (!wasPaused) {
    await resumeContext(context);
  }
}

/** Moves the server's clock and every device's together. `page.clock` moves one device's alone. */
export class GymClock {
  private readonly contexts = new Set<BrowserContext>();

  constructor(private readonly server: ServerProcess) {}

  async addDevice(context: BrowserContext): Promise<void> {
    // The accessibility check needs a timer that also runs while the clock is paused.
    await context.addInitScript(
      'window.realSetTimeout = window.setTimeout.bind(window)',
    );
    await context.clock.install({ time: this.server.getTimeMs() });
    this.contexts.add(context);
    context.on('close', () => this.contexts.delete(context));
  }

  /** `time` is `HH:mm`. Moving forward fires each due timer once. */
  async setGymTime(
    time: string,
    date = TODAY,
    timeZone = GYM_TIME_ZONE,
  ): Promise<void> {
    const instantMs = getGymInstantMs(date, time, timeZone);
    const skippedMs = Math.max(0, instantMs - this.server.getTimeMs());
    await this.server.setTime(instantMs);
    await this.forEachDevice(async ({ clock }) => {
      // Timers count ticks, so the time is fixed while they skip ahead.
      await clock.setFixedTime(instantMs);
      await clock.fastForward(Math.min(skippedMs, 2 ** 31 - 1));
      await clock.setSystemTime(instantMs);
    });
  }

  /** Skips ahead, and fires each due timer once. */
  async fastForward(durationMs: number): Promise<void> {
    await this.server.setTime(this.server.getTimeMs() + durationMs);
    await this.forEachDevice(({ clock }) => clock.fastForward(durationMs));
  }

  /** Fires every timer and animation frame on the way, so it suits durations of a few seconds. */
  async runFor(durationMs: number): Promise<void> {
    await this.server.setTime(this.server.getTimeMs() + durationMs);
    await this.forEachDevice(({ clock }) => clock.runFor(durationMs));
  }

  /** Stops the devices' clocks, which then move only through this object. */
  pause(): Promise<void> {
    return this.forEachDevice(pauseContext);
  }

  resume(): Promise<void> {
    return this.forEachDevice(resumeContext);
  }

  private async forEachDevice(
    action: (context: BrowserContext) => Promise<void>,
  ): Promise<void> {
    await Promise.all([...this.contexts].map(action));
  }
}
