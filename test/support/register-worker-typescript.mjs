import { isMainThread } from 'node:worker_threads';

// Vitest compiles what a test imports, but not what the server's own worker threads and child processes load.
if (!isMainThread || process.argv[1]?.endsWith('.ts')) {
  await import('../../dev/register-typescript.mjs');
}
