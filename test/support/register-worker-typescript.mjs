import { isMainThread } from 'node:worker_threads';

// Vitest compiles what a test imports, but not what the server's own worker threads load.
if (!isMainThread) {
  await import('../../dev/register-typescript.mjs');
}
