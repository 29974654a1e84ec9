import { pino, type DestinationStream } from 'pino';
import type { Settings } from './config/settings';
import { rootCauseOf } from './database/failures';

/** SMTP servers repeat the recipient in their refusals, and PostgreSQL quotes a value after a colon. */
const withoutValues = (message: string) => message.replace(/\S+@\S+/g, '[address]').replace(/: ".*/s, '');

/** Keeps what locates a fault. The wrapping error is dropped: Drizzle's lists the query's parameters. */
function describeError(error: unknown) {
  const { name, code, message, stack = '' } = rootCauseOf(error);
  const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
  return { type: name, code, message: withoutValues(message), stack: frames.join('\n') };
}

/** A JSON logger whose lines hold no token, password, e-mail or street address. */
export const createLog = (level: Settings['logLevel'], destination?: DestinationStream) =>
  pino(
    {
      level,
      base: { pid: process.pid },
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
      hooks: {
        // Given an error and no text, pino would copy the error's raw message.
        logMethod(parts, write) {
          write.apply(
            this,
            parts.length === 1 && typeof parts[0] !== 'string' ? [parts[0], 'Failure'] : parts,
          );
        },
      },
    },
    destination,
  );
