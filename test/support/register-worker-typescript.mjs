import { isMainThread } from 'node:worker_threads';

// Vitest compiles what a test imports, but not what the server's own worker threads and child processes load.
// Only Vitest's processes have an IPC channel.
if (!isMainThread || !process.send) {
  await import('../../dev/register-typescript.mjs');
}
