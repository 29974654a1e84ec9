import { ERROR_STATUS, fieldCodeOf, type ErrorBody, type FieldCode } from '@releve/core';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaValidationError } from 'fastify';
import { isOutage, isUnwritable, sqlStateOf } from '../database/failures';
import { invalidFields, Refusal } from '../refusal';

const FOREIGN_KEY_VIOLATION = '23503';

/** Names each field at fault, such as `slots.0.endMin`, with the first reason found. */
function invalidInput(faults: FastifySchemaValidationError[]) {
  const fields: Record<string, FieldCode> = {};
  for (const { instancePath, message } of faults) {
    const field = instancePath.slice(1).replaceAll('/', '.');
    if (field) fields[field] ??= fieldCodeOf(message);
  }
  if (Object.keys(fields).length === 0) return new Refusal('invalid', 'The body must be a JSON object.');
  return invalidFields(fields);
}

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalidInput(error.validation);
  if (error.statusCode === 413) return new Refusal('too_large', 'The body is too large.');
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid', error.message);
  if (isOutage(error)) {
    return new Refusal('database_unavailable', 'The database is not answering.', { retryAfterSeconds: 1 });
  }
  if (isUnwritable(error)) {
    return new Refusal('database_unavailable', 'The database takes no writes: disk full, or read-only.', {
      retryAfterSeconds: 30,
    });
  }
  if (sqlStateOf(error) === FOREIGN_KEY_VIOLATION) {
    return new Refusal('not_found', 'What this refers to has just been deleted.');
  }
  return new Refusal('internal', 'Something went wrong on the server.');
}

/** Answers any failure in the API's error shape. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { code, message, details } = refusalFor(error);
  if (code === 'internal' || isUnwritable(error))
    request.log.error({ err: error, route: request.routeOptions.url }, 'A call failed');
  if (code === 'unauthenticated') reply.header('www-authenticate', 'Bearer');
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  const body: ErrorBody = { error: { code, message, fields: details.fields } };
  void reply.status(ERROR_STATUS[code]).type('application/json').send(body);
}
