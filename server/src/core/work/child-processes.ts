import { constants, getPriority, setPriority } from 'node:os';

// Enough to favor the API, without starving the child on a busy machine.
const NICENESS_INCREMENT = 5;

/** Lets the API have the processor first. Wrap the `execa` call of every child process that works for a member. */
export function lowerPriority<Subprocess extends { pid?: number }>(
  subprocess: Subprocess,
): Subprocess {
  // A process that failed to start has no id.
  if (subprocess.pid !== undefined) {
    setPriority(
      subprocess.pid,
      Math.min(
        getPriority() + NICENESS_INCREMENT,
        constants.priority.PRIORITY_LOW,
      ),
    );
  }
  return subprocess;
}
