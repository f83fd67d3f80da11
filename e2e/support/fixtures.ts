import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { servePreviewBuild } from '../../dev/preview/preview-server';
import {
  createSampleGym,
  type SampleGym,
} from '../../dev/sample-gym/create-sample-gym';
import { GymClient } from '../../dev/server/gym-client';
import {
  startThrowawayServer,
  type ServerProcess,
} from '../../dev/server/start-server';
import type { ClassSlot } from '../../src/types/api';
import { getSessionId as buildSessionId } from '../../src/utils/class-windows';
import { GymClock, START_TIME_MS, TODAY } from './clock';
import { PageProblems } from './page-problems';

interface WorkerFixtures {
  server: ServerProcess;
  previewUrl: string;
}

interface TestFixtures {
  clock: GymClock;
  pageProblems: PageProblems;
  /** A new owner, whose gym is not set up. */
  emptyGym: GymClient;
  /** A gym with the adult BJJ ladder, no students, and one class whose window is open. */
  gym: GymClient & { slot: ClassSlot; sessionId: string };
  /** 180 students, 17 classes a week and six months of history. */
  sampleGym: SampleGym;
  /** Opens another device, with its own storage. */
  openDevice(options?: BrowserContextOptions): Promise<Page>;
}

export function getSessionId(slot: Pick<ClassSlot, 'id'>, date = TODAY) {
  return buildSessionId(slot.id, date);
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  // One for each worker, so that a test can move the server's clock.
  server: [
    async ({}, provide) => {
      const server = await startThrowawayServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({ server }, provide) => {
      const buildDirectory = String(process.env.E2E_PREVIEW_DIRECTORY);
      const preview = await servePreviewBuild(buildDirectory, server.url);
      await provide(preview.url);
      await preview.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  clock: [
    async ({ server }, provide) => {
      await server.setTime(START_TIME_MS);
      await provide(new GymClock(server));
    },
    { auto: true },
  ],

  pageProblems: async ({ previewUrl }, provide) => {
    const pageProblems = new PageProblems(previewUrl);
    await provide(pageProblems);
    expect(pageProblems.listUnexpected(), 'page problems').toEqual([]);
  },

  context: async ({ context, clock, pageProblems }, provide) => {
    pageProblems.addDevice(context);
    await clock.addDevice(context);
    await provide(context);
  },

  openDevice: async ({ browser, clock, pageProblems }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      pageProblems.addDevice(context);
      await clock.addDevice(context);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  sampleGym: async ({ server }, provide) => {
    await provide(await createSampleGym(server, await server.createOwner()));
  },

  emptyGym: async ({ server }, provide) => {
    await provide(new GymClient(server, await server.createOwner()));
  },

  gym: async ({ server }, provide) => {
    const gym = new GymClient(server, await server.createOwner());
    await gym.saveSetup();
    const slot = await gym.addSlot();
    await provide(Object.assign(gym, { slot, sessionId: getSessionId(slot) }));
  },
});
