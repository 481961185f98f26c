import type { ErrorBody } from '@woolgather/domain/errors';
import type { Database } from '../database/database.ts';
import type { Settings } from '../settings.ts';

/** The thread has no Nest application, so no `Clock`, events or sockets. */
export interface ThreadContext {
  /** Has one connection. */
  database: Database;
  settings: Settings;
}

/** Names an exported function, so that the main thread need not load its module. */
export interface ThreadTask<Input, Result> {
  moduleUrl: string;
  exportName: string;
  /** Never set. Carries the function's type. */
  signature?: (input: Input) => Result;
}

export interface ThreadRequest {
  task: ThreadTask<never, unknown>;
  input: unknown;
}

/** A refusal is plain data, because an error's class does not survive the copy between threads. */
export type ThreadOutcome =
  { result: unknown } | { refusal: ErrorBody & { status: number } };

export function defineThreadTask<
  Run extends (input: never, context: ThreadContext) => unknown,
>(
  moduleUrl: URL,
  exportName: string,
): ThreadTask<Parameters<Run>[0], Awaited<ReturnType<Run>>> {
  return { moduleUrl: moduleUrl.href, exportName };
}
