import { NoResultError } from 'kysely';
import pg from 'pg';
import { OperatorError } from '../errors';

/** NUL bytes, half characters, and numbers, dates or ids that no column can hold. */
const UNSTORABLE = /^(22001|22003|2200[789]|22021|22P0[25])$/;

/** Connection faults, too many connections, and a server that is stopping or starting. */
const UNAVAILABLE = /^(08...|53300|57P0[123])$/;

export const isUnstorableValue = (error: unknown) =>
  error instanceof pg.DatabaseError && UNSTORABLE.test(error.code ?? '');

export const isLockTimeout = (error: unknown) => error instanceof pg.DatabaseError && error.code === '55P03';

/** A row that was there when the work began has been deleted: it cannot be read again, or referred to. */
export const isVanishedRow = (error: unknown) =>
  error instanceof NoResultError ||
  (error instanceof pg.DatabaseError && error.code === '23503' && !error.message.startsWith('update or delete'));

export function isLostConnection(error: Error & { code?: string }): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE.test(error.code ?? '');
  // The driver gives its own faults no code.
  return (
    error.code === 'ECONNREFUSED' || /^Connection terminated|trying to connect$|not queryable$/.test(error.message)
  );
}

export function unreachableDatabase(databaseUrl: string, cause: Error & { code?: string }): OperatorError {
  const withoutPassword = databaseUrl.replace(/^.*(@|:\/\/)|\?.*$/g, '');
  return new OperatorError(
    `Cannot use PostgreSQL at ${withoutPassword} (${cause.message || cause.code}): start it, or set DATABASE_URL to ` +
      'a server and login that work.',
    { cause },
  );
}
