import { pino, type DestinationStream } from 'pino';
import type { Settings } from './config/settings';
import { rootCauseOf } from './database/failures';

/** Any other field is dropped: libraries log URLs, and a URL may hold the address that somebody typed. */
const FIELDS = new Set(['err', 'job', 'method', 'route', 'status', 'ms', 'attempts', 'count']);

const SCHEMA_NAME_OR_QUOTATION = /((?:constraint|relation|column|table) "\w+")|".*/gs;

/** Messages quote the value at fault, and SMTP servers repeat the recipient. */
const withoutValues = (message: string) =>
  message
    .replace(/\S+@\S+/g, '[address]')
    .replace(SCHEMA_NAME_OR_QUOTATION, (_, schemaName?: string) => schemaName ?? '[value]');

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
      formatters: {
        level: (label) => ({ level: label }),
        log: (fields) => Object.fromEntries(Object.entries(fields).filter(([name]) => FIELDS.has(name))),
      },
      serializers: { err: describeError },
      hooks: {
        logMethod(parts: unknown[], write) {
          // Given an error and no text, pino would copy the error's raw message.
          const [fields, text = 'Failure'] = typeof parts[0] === 'string' ? [{}, parts[0]] : parts;
          write.call(this, fields, withoutValues(String(text)));
        },
      },
    },
    destination,
  );
