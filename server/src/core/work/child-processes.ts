import { constants, setPriority } from 'node:os';

/** Lets the API have the processor first. Wrap the `execa` call of every child process that works for a member. */
export function lowerPriority<Subprocess extends { pid?: number }>(
  subprocess: Subprocess,
): Subprocess {
  // A process that failed to start has no id.
  if (subprocess.pid !== undefined) {
    setPriority(subprocess.pid, constants.priority.PRIORITY_LOW);
  }
  return subprocess;
}
