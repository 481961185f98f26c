import type { LoggerService } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';
import { destination, pino, type LevelWithSilent, type Logger } from 'pino';

/** Keeps only an error's type, code and stack: its other properties and Drizzle's message hold query parameters. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (error instanceof Error) {
    const { name, code, message, stack } = error as NodeJS.ErrnoException;
    return { type: name, code, message, stack };
  }
  return { message: String(error) };
}

export function createLogger(level: LevelWithSilent): Logger {
  // With buffered output, pino's flush at exit never returns if the reader of standard output has gone.
  return pino(
    { level, serializers: { err: serializeError } },
    destination({ sync: true }),
  );
}

/** Sends everything written through Nest's `Logger` to pino. Call it as `logger.error(message, error)`. */
export function createNestLogger(logger: Logger): LoggerService {
  function createWriter(level: 'debug' | 'warn' | 'error') {
    return (message: unknown, ...details: unknown[]) => {
      const err = [message, ...details].find(value => value instanceof Error);
      logger[level](
        { err, context: details.at(-1) },
        message instanceof Error ? message.name : String(message),
      );
    };
  }
  return {
    log: createWriter('debug'),
    warn: createWriter('warn'),
    error: createWriter('error'),
  };
}
