export const DISK_FULL =
  'Relève cannot go on: disk full. Free some space for the database, then run it again.';

const READ_ONLY = '25006';
const DEADLOCK = '40P01';
const DEADLOCK_ATTEMPTS = 5;

// A connection broken (08, 25P03) or refused (28, 3D000), a server starting or stopping (57P) or out of
// connections (53300), and the network's own codes.
const OUTAGE_CODE =
  /^(08...|25P03|28...|3D000|57P0.|53300|E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH))$/;
// node-postgres gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout e|Client .* not queryable|connect ENOENT)/;

/** The driver's own error, which Drizzle wraps. For a refusal by PostgreSQL, `code` is the SQLSTATE. */
export function rootCauseOf(error: unknown): NodeJS.ErrnoException {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause instanceof Error ? rootCauseOf(error.cause) : error;
}

export const sqlStateOf = (error: unknown) => rootCauseOf(error).code;

/** The database could not be reached, as opposed to having refused a statement. */
export function isOutage(error: unknown) {
  const { code = '', message } = rootCauseOf(error);
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}

export const isDiskFull = (error: unknown) => ['53100', 'ENOSPC'].includes(rootCauseOf(error).code ?? '');

/** The embedded engine, like many hosted servers, turns read-only just before its disk is full. */
export const isUnwritable = (error: unknown) => isDiskFull(error) || sqlStateOf(error) === READ_ONLY;

export async function retryingDeadlocks<Result>(attempt: () => Promise<Result>): Promise<Result> {
  for (let count = 1; ; count++) {
    try {
      return await attempt();
    } catch (error) {
      if (sqlStateOf(error) !== DEADLOCK || count === DEADLOCK_ATTEMPTS) throw error;
    }
  }
}
