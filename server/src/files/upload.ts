import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finished } from 'node:stream';
import multipart from '@fastify/multipart';
import { LIMITS, type Route } from '@releve/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { BINARY } from '../http/routes';
import { Refusal } from '../refusal';
import { admitTransfer, fairQueue } from './turns';

// A picture takes one of Node's four worker threads. Passwords and the web app's files need the others.
const uploadQueue = fairQueue(2);

/** An uploaded file. It waits on disk, so that a slow sender holds neither memory nor a turn. */
class ReceivedFile {
  constructor(
    private readonly scratch: FileHandle,
    private readonly reply: FastifyReply,
  ) {}

  /** Waits for the sender's turn, then gives the file's content to `work`. */
  inTurn<Result>(work: (content: Buffer) => Promise<Result>): Promise<Result> {
    return uploadQueue(this.reply.request.caller.accountId, async () => work(await this.read()));
  }

  private async read(): Promise<Buffer> {
    try {
      const { size } = await this.scratch.stat();
      return (await this.scratch.read(Buffer.alloc(size), 0, size, 0)).buffer;
    } catch (error) {
      throw this.reply.raw.destroyed ? new Refusal('invalid', 'The sender has hung up.') : error;
    }
  }
}

const fileSchema = z.instanceof(ReceivedFile, { error: 'required' }).meta(BINARY);

/** Lasts as long as the call. It is unlinked at once, so not even a crash leaves a document behind. */
async function openScratchFile(reply: FastifyReply): Promise<FileHandle> {
  const path = join(tmpdir(), `releve-upload-${randomUUID()}`);
  const scratch = await open(path, 'wx+', 0o600);
  finished(reply.raw, () => void scratch.close().catch(() => undefined));
  await unlink(path);
  return scratch;
}

const tooLarge = () => new Refusal('too_large', `Send one file of at most ${LIMITS.fileBytes / 2 ** 20} MB.`);

async function formOf(request: FastifyRequest, reply: FastifyReply): Promise<Record<string, unknown>> {
  if (Number(request.headers['content-length']) > LIMITS.fileBytes + LIMITS.jsonBytes) throw tooLarge();
  admitTransfer(reply);
  const scratch = await openScratchFile(reply);
  const entries: [string, unknown][] = [];
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') await writeFile(scratch, part.file);
      entries.push([part.fieldname, part.type === 'file' ? new ReceivedFile(scratch, reply) : part.value]);
    }
  } catch (error) {
    if (error instanceof Error && 'statusCode' in error && error.statusCode === 413) throw tooLarge();
    const isDiskFailure = error instanceof Error && 'syscall' in error && error.syscall === 'write';
    throw isDiskFailure ? error : new Refusal('invalid', 'The body must be complete multipart/form-data.');
  }
  return Object.fromEntries(entries);
}

/** Lets the plugin's routes take a form: those that declare `upload` find its parts in the body. */
export function acceptUploads(app: FastifyInstance): void {
  void app.register(multipart, {
    limits: { files: 1, fileSize: LIMITS.fileBytes, fields: 20, fieldSize: LIMITS.jsonBytes },
  });
  app.addHook('preValidation', async (request, reply) => {
    if (request.routeOptions.schema?.consumes) request.body = await formOf(request, reply);
  });
}

/** An upload's route, with the received `file` in its body. */
export function withFile<R extends Route & { upload: true; body: z.ZodObject }>({ body, ...route }: R) {
  const withPart = body.extend({ file: fileSchema }) as z.ZodType;
  return {
    ...route,
    body: withPart as z.ZodType<z.output<R['body']> & { file: z.output<typeof fileSchema> }>,
  };
}
