import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { LIMITS } from '@releve/core';
import { expect, it, onTestFinished } from 'vitest';
import { useTestApp } from '../../test/app';
import { bearer, outcomeOf } from '../../test/client';
import { SAMPLE_PDF } from '../../test/people';
import { certificationForm } from '../../test/uploads';
import { fairQueue } from './turns';

const app = useTestApp();

const upload = (person, file = SAMPLE_PDF) => person.post('/me/certifications', certificationForm({}, file));

function startCall(path, options) {
  const call = request(app.url + path, { ...options, agent: false }).on('error', () => undefined);
  onTestFinished(() => void call.destroy());
  return call;
}

it('runs one job for each account and so many in all, and goes on after a failure', async () => {
  const queue = fairQueue(2);
  const started = new Map();
  const jobs = ['a1', 'a2', 'b1', 'c1'].map((name) =>
    queue(name[0], () => new Promise((_, fail) => started.set(name, fail))).catch(() => name),
  );
  const startedSoFar = [];
  for (const name of ['a1', 'b1', 'c1', 'a2']) {
    await setImmediate();
    startedSoFar.push([...started.keys()].join());
    started.get(name)();
  }
  expect(startedSoFar.slice(0, 3)).toEqual(['a1,b1', 'a1,b1,c1', 'a1,b1,c1,a2']);
  expect(await Promise.all(jobs)).toEqual(['a1', 'a2', 'b1', 'c1']);
});

it('lets stalled uploads hold up their own account only, until they are dropped', async () => {
  const [slow, other] = [await app.instructor(), await app.instructor()];
  const headers = { ...bearer(await slow.token()), 'content-type': 'multipart/form-data; boundary=x' };
  const calls = Array.from({ length: LIMITS.transfersAtOnce + 1 }, () =>
    startCall('/me/photo', { method: 'PUT', headers }),
  );
  for (const call of calls)
    call.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nstart');

  const [refused] = await Promise.any(calls.map((call) => once(call, 'response')));
  expect([refused.statusCode, refused.headers['retry-after']]).toEqual([429, '5']);
  expect(outcomeOf(await upload(slow))).toBe('429 rate_limited');
  expect(outcomeOf(await upload(other))).toBe('201');

  for (const call of calls) call.destroy();
  await expect.poll(async () => outcomeOf(await upload(slow)), { timeout: 20_000 }).toBe('201');
  expect(app.logLines.filter((line) => line.includes('"err"'))).toEqual([]);
});

it('serves a document while other downloads are stalled, which then resume whole', async () => {
  const person = await app.instructor();
  const document = Buffer.concat([SAMPLE_PDF, Buffer.from(randomBytes(6e6).toString('hex'))]);
  const { fileUrl } = (await upload(person, document)).body.items[0];
  const headers = bearer(await person.token());
  const stalled = await Promise.all(
    [1, 2, 3, 4].map(() => once(startCall(fileUrl, { headers }).end(), 'response')),
  );

  expect(document.equals((await person.get(fileUrl)).body)).toBe(true);
  for (const [response] of stalled) expect(document.equals(await buffer(response))).toBe(true);
});
