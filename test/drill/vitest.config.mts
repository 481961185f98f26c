import { defineConfig } from 'vitest/config';
import serverTestConfig from '../../vitest.config.mts';

export default defineConfig({
  ...serverTestConfig,
  test: {
    include: ['test/drill/*.test.ts'],
    globalSetup: 'test/drill/support/install-release.ts',
    fileParallelism: false,
    testTimeout: 180_000,
    hookTimeout: 900_000,
  },
});
