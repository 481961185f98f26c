import { availableParallelism } from 'node:os';
import { defaultServerConditions } from 'vite';
import { defineConfig } from 'vitest/config';

// Each server opens about 15 connections, and PostgreSQL's default limit is 100.
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  ssr: {
    resolve: {
      conditions: [
        'woolgather-source',
        ...defaultServerConditions.filter(condition => condition !== 'module'),
      ],
    },
  },
  test: {
    include: [
      'domain/src/**/*.test.ts',
      'server/src/**/*.test.ts',
      'test/server/**/*.test.ts',
      'test/store/**/*.test.ts',
    ],
    setupFiles: ['test/support/seed-properties.ts'],
    // A larger young generation means less garbage collection. The other suites set it in package.json.
    execArgv: [
      '--max-semi-space-size=64',
      '--import',
      './test/support/register-worker-typescript.mjs',
    ],
    // Loads the server's modules once per worker. Each file still has its own server and database.
    isolate: false,
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    expect: { poll: { timeout: 30_000 } },
    restoreMocks: true,
    unstubEnvs: true,
    slowTestThreshold: 10_000,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
