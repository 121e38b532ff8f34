import pg from 'pg';

/** NUL bytes, half characters, and numbers, dates or ids that no column can hold. */
const UNSTORABLE = /^(22001|22003|2200[789]|22021|22P0[25])$/;

/** Connection faults, too many connections, and a server that is stopping or starting. */
const UNAVAILABLE = /^(08...|53300|57P0[123])$/;

export const isUnstorableValue = (error: unknown) =>
  error instanceof pg.DatabaseError && UNSTORABLE.test(error.code ?? '');

export function isLostConnection(error: Error & { code?: string }): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE.test(error.code ?? '');
  // The driver gives its own faults no code.
  return (
    error.code === 'ECONNREFUSED' || /^Connection terminated|trying to connect$|not queryable$/.test(error.message)
  );
}
