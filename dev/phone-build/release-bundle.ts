import assert from 'node:assert/strict';
import { mkdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { $ } from 'execa';
import { checkFirstLaunch } from './launch-bundle.ts';

type Platform = 'android' | 'ios';

export const OUTPUT_DIRECTORY = '.cache/phone';

const MAX_BUNDLE_BYTES = 6_500_000;
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test|bench|server)[\\/]/;

// The paths that React Native's own build scripts use.
const HERMESC_DIRECTORY = 'node_modules/hermes-compiler/hermesc';
const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the bundle's path. Its source map is beside it. */
export async function buildReleaseBundle(platform: Platform): Promise<string> {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await $`react-native bundle --platform ${platform} --dev false --entry-file index.js
    --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
  return bundlePath;
}

/** Bundles the release entry, asserts on its contents, compiles it to bytecode and launches it. Returns its size in bytes. */
export async function checkReleaseBundle(platform: Platform): Promise<number> {
  const bundlePath = await buildReleaseBundle(platform);
  const sourceMapPath = `${bundlePath}.map`;

  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(sourceMapPath, 'utf8'),
  );
  const sourcePaths = sources.map(source => relative('.', source));
  assert(
    sourcePaths.includes('App.tsx'),
    `${sourceMapPath} does not list App.tsx`,
  );
  assert.deepEqual(
    sourcePaths.filter(path => FORBIDDEN_SOURCE_PATTERN.test(path)),
    [],
    `The ${platform} bundle contains development or server code`,
  );

  const bundle = await readFile(bundlePath);
  // Metro succeeds even if NativeWind gives it an empty style sheet.
  assert(
    bundle.includes('"bg-page":'),
    `The ${platform} bundle has no compiled Tailwind classes`,
  );
  const size = bundle.byteLength;
  assert(
    size <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${size} bytes, over the limit of ${MAX_BUNDLE_BYTES}`,
  );

  const hermesc = join(HERMESC_DIRECTORY, HERMESC_PATHS[process.platform]);
  await $`${hermesc} -O -w -emit-binary -out ${bundlePath}.hbc ${bundlePath}`;
  await checkFirstLaunch(bundlePath);
  return size;
}
