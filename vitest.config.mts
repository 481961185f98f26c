import { defaultServerConditions } from 'vite';
import { defineConfig } from 'vitest/config';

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
    ],
    setupFiles: ['test/support/seed-properties.ts'],
    execArgv: ['--import', './test/support/register-worker-typescript.mjs'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
