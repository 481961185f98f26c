import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import { defaultClientConditions, type InlineConfig } from 'vite';
import { importRequiredImages } from './image-imports.ts';
import { requireScreensLazily } from './lazy-screens.ts';
import { serveRuntimeConfig } from './runtime-config.ts';
import { compileWorklets } from './worklets.ts';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

// Libraries ship their browser versions as `.web.*` files.
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

// React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

function resolveProjectPath(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}

interface PreviewOptions {
  mode: 'development' | 'production';
  /** Needed to serve the preview, not to build it. */
  apiPort?: number;
}

export function createPreviewConfig({
  mode,
  apiPort,
}: PreviewOptions): InlineConfig {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  const libraryPlugins = [
    compileWorklets(resolveProjectPath('.cache/worklets')),
    importRequiredImages(),
  ];

  return {
    configFile: false,
    envDir: false,
    mode,
    appType: 'mpa',
    root: resolveProjectPath('dev/preview'),
    cacheDir: resolveProjectPath('.cache/vite'),
    logLevel: 'warn',
    clearScreen: false,
    define,
    plugins: [
      ...libraryPlugins,
      requireScreensLazily(),
      react({ jsxImportSource: 'nativewind' }),
      serveRuntimeConfig({ apiPort }),
    ],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      conditions: ['woolgather-source', ...defaultClientConditions],
      extensions,
    },
    css: {
      postcss: {
        plugins: [tailwindcss(resolveProjectPath('tailwind.config.js'))],
      },
    },
    optimizeDeps: {
      // Icons are served as source, so the scanner does not see their import of it.
      include: ['react-native-svg'],
      rolldownOptions: {
        plugins: libraryPlugins,
        moduleTypes,
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      outDir: resolveProjectPath('.cache/preview'),
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: resolveProjectPath('dev/preview/app.html'),
        checks: { bundlerTimings: false },
        moduleTypes,
        // Keeps the stack of a console error readable in a failed test.
        output: { minify: { mangle: { keepNames: true } } },
      },
    },
  };
}
