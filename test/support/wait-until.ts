import { setTimeout } from 'node:timers/promises';

/** Polls `condition` every `intervalMs` until it is truthy. Throws after `timeoutMs`. */
export async function waitUntil(
  condition: () => unknown,
  timeoutMs = 120_000,
  intervalMs = 50,
) {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(
        `Timed out after ${timeoutMs} ms waiting for ${condition}`,
      );
    }
    await setTimeout(intervalMs);
  }
}
