import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, relative } from 'node:path';
import type { Plugin } from 'vite';

const { version: workletsVersion } = createRequire(import.meta.url)(
  'react-native-worklets/package.json',
);

async function transformSource(
  source: string,
  filename: string,
): Promise<string> {
  // Loaded on demand, because a build that hits the cache never needs Babel.
  const { transformAsync } = await import('@babel/core');
  const result = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['typescript', 'jsx'],
    },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result!.code!;
}

/** Runs Reanimated's Babel plugin on the files that can contain worklets, and caches the output by content. */
export function compileWorklets(cacheDirectory: string): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: {
        // In a browser, Reanimated's own worklets run as the plain functions that they are.
        id: {
          include: /\.[jt]sx?$/,
          exclude:
            /\/(\.cache|react-native-reanimated|react-native-worklets)\//,
        },
        code: /['"](worklet|react-native-reanimated|react-native-gesture-handler)['"]/,
      },
      async handler(source, filename) {
        const hash = createHash('sha256')
          .update(
            [workletsVersion, relative(cacheDirectory, filename), source].join(
              '\0',
            ),
          )
          .digest('hex');
        const cachePath = join(cacheDirectory, hash);
        if (!existsSync(cachePath)) {
          // The rename keeps a concurrent build from reading a partial file.
          const temporaryPath = join(cacheDirectory, randomUUID());
          await mkdir(cacheDirectory, { recursive: true });
          await writeFile(
            temporaryPath,
            await transformSource(source, filename),
          );
          await rename(temporaryPath, cachePath);
        }
        return { code: await readFile(cachePath, 'utf8'), map: null };
      },
    },
  };
}
