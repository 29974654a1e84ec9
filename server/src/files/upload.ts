import multipart from '@fastify/multipart';
import { LIMITS } from '@releve/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../refusal';

export const fileSchema = z
  .instanceof(Buffer, { error: 'required' })
  .meta({ type: 'string', format: 'binary' });

const tooLarge = () => new Refusal('too_large', `Send one file of at most ${LIMITS.fileBytes / 2 ** 20} MB.`);

async function formOf(request: FastifyRequest): Promise<Record<string, unknown>> {
  if (Number(request.headers['content-length']) > LIMITS.fileBytes + LIMITS.jsonBytes) throw tooLarge();
  const entries: [string, unknown][] = [];
  try {
    for await (const part of request.parts()) {
      entries.push([part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value]);
    }
  } catch (error) {
    if (error instanceof Error && 'statusCode' in error && error.statusCode === 413) throw tooLarge();
    throw new Refusal('invalid', 'The body must be complete multipart/form-data.');
  }
  return Object.fromEntries(entries);
}

/** Lets the plugin's routes take a form: those that declare `consumes` find its parts in the body. */
export function acceptUploads(app: FastifyInstance): void {
  void app.register(multipart, {
    limits: { files: 1, fileSize: LIMITS.fileBytes, fields: 20, fieldSize: LIMITS.jsonBytes },
  });
  app.addHook('preValidation', async (request) => {
    if (request.routeOptions.schema?.consumes) request.body = await formOf(request);
  });
}

export const MULTIPART = ['multipart/form-data'];
