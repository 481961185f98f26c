import { mkdir, rm } from 'node:fs/promises';
import { checkAutolinking, checkCodegen } from './native-modules.ts';
import { checkReleaseBundle, OUTPUT_DIRECTORY } from './release-bundle.ts';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY, { recursive: true });

const libraries = await checkAutolinking();
await checkCodegen(libraries, OUTPUT_DIRECTORY);
console.log(`Autolinking and codegen: ${libraries.length} native libraries`);

for (const platform of ['android', 'ios'] as const) {
  const byteCount = await checkReleaseBundle(platform);
  console.log(
    `Release bundle for ${platform}: ${(byteCount / 1e6).toFixed(2)} MB`,
  );
}
