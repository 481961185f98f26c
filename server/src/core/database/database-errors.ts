import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const NETWORK_ERROR_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;

export function getDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns the SQLSTATE of an error that PostgreSQL reported. */
export function getSqlState(error: unknown): string | undefined {
  const driverError = getDriverError(error);
  return driverError instanceof pg.DatabaseError ? driverError.code : undefined;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return getSqlState(error) === '23503';
}

export function isPrimaryKeyViolation(error: unknown): boolean {
  return (
    getSqlState(error) === '23505' &&
    /_pkey$/.test((getDriverError(error) as pg.DatabaseError).constraint ?? '')
  );
}

export function isDeadlock(error: unknown): boolean {
  return getSqlState(error) === '40P01';
}

/** True when the same request may succeed later: a lost connection, a deadlock, a timeout, exhausted resources or a shutdown. */
export function isTransientDatabaseError(error: unknown): boolean {
  const sqlState = getSqlState(error);
  if (sqlState) {
    return /^(08|25P03|40|53|55P03|57)/.test(sqlState);
  }
  const { code, message } = (getDriverError(error) ??
    {}) as NodeJS.ErrnoException;
  return (
    NETWORK_ERROR_PATTERN.test(code ?? '') ||
    /Connection terminated|not queryable|trying to connect/.test(message)
  );
}
