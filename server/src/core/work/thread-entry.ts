import { workerData } from 'piscina';
import {
  getDriverError,
  isTransientDatabaseError,
} from '../database/database-errors.ts';
import { createServerDatabase } from '../database/database.ts';
import { ApiError, DatabaseUnavailableError } from '../errors.ts';
import type {
  ThreadContext,
  ThreadOutcome,
  ThreadRequest,
} from './thread-task.ts';

const context: ThreadContext = {
  settings: workerData,
  database: createServerDatabase({ ...workerData, databasePoolSize: 1 }),
};

export default async function runTask({
  task,
  input,
}: ThreadRequest): Promise<ThreadOutcome> {
  const taskModule = await import(task.moduleUrl);
  try {
    return { result: await taskModule[task.exportName](input, context) };
  } catch (thrown) {
    const error = isTransientDatabaseError(thrown)
      ? new DatabaseUnavailableError(thrown)
      : thrown;
    if (error instanceof ApiError) {
      return { refusal: { ...error.toBody(), status: error.status } };
    }
    // Drizzle's message holds the query's parameters, which must not reach the log.
    throw getDriverError(error);
  }
}
