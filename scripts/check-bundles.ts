import path from 'node:path';
import { buildReleaseBundle, PLATFORMS } from './release-bundle';

const EXCLUDED_DIRECTORIES = ['dev', 'test', 'e2e', 'bench', 'server'];
const BYTES_PER_MEGABYTE = 1_000_000;

function isExcludedModule(modulePath: string): boolean {
  return EXCLUDED_DIRECTORIES.some(directory =>
    modulePath.startsWith(directory + path.sep),
  );
}

async function checkBundles(): Promise<void> {
  for (const platform of PLATFORMS) {
    const { modulePaths, bytecodeSizeBytes } =
      await buildReleaseBundle(platform);
    const sizeMegabytes = (bytecodeSizeBytes / BYTES_PER_MEGABYTE).toFixed(2);
    console.log(
      `${platform}: ${modulePaths.length} modules, ${sizeMegabytes} MB of Hermes bytecode`,
    );

    for (const modulePath of modulePaths.filter(isExcludedModule)) {
      console.error(`The ${platform} release bundle contains ${modulePath}`);
      process.exitCode = 1;
    }
  }
}

checkBundles().catch((error: Error) => {
  // The message includes the standard error of Metro or hermesc.
  console.error(error.message);
  process.exitCode = 1;
});
