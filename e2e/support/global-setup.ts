import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildPreview } from '../../dev/preview/preview-server';

/** Builds the preview once for all workers, and returns the teardown function. */
export default async function buildSharedPreview(): Promise<
  () => Promise<void>
> {
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'bowin-preview-'));
  process.env.E2E_PREVIEW_DIRECTORY = buildDirectory;
  await buildPreview(buildDirectory);
  return () => rm(buildDirectory, { recursive: true });
}
