import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { LIMITS, requestPagePath } from '@releve/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { useTestApp } from '../../test/app';
import { bearer, outcomeOf } from '../../test/client';
import { scratchFolder } from '../../test/processes';
import { buildServer } from './server';

const app = useTestApp();

async function sendRaw(path: string, type: string | undefined, payload: string, token = '') {
  const headers = { ...bearer(token), ...(type && { 'content-type': type }) };
  const answer = await app.server.inject({ method: 'POST', url: path, headers, payload });
  return [answer.statusCode, answer.body && answer.json().error?.code].join(' ').trim();
}

describe('errors', () => {
  test('name every field at fault', async () => {
    const slots = [{ weekday: 1, startMin: 600, endMin: 540 }];
    const { status, body } = await (await app.instructor()).put('/me/availability', { slots });
    expect([status, body.error.code]).toEqual([400, 'invalid']);
    expect(body.error.fields).toEqual({ available: 'required', 'slots.0.endMin': 'ends_before_start' });
  });

  test.each([
    ['application/json', '{"email":'],
    ['application/json', '[]'],
    ['application/json', ''],
    ['text/plain', '{"email":"sample@example.org"}'],
    ['multipart/form-data', 'email'],
    ['nonsense', '{}'],
    [undefined, '{}'],
  ])('a %s body of %j is invalid', async (type, payload) => {
    expect(await sendRaw('/auth/code/request', type, payload)).toBe('400 invalid');
  });

  test.each([
    ['/nothing', '404 not_found'],
    ['/requests/%E0%A4%A', '400 invalid'],
    ['/requests/1', '400 invalid'],
  ])('%s gets %s', async (path, outcome) => {
    expect(outcomeOf(await (await app.instructor()).get(path))).toBe(outcome);
  });

  test.each([
    [0, '202'],
    [1, '413 too_large'],
  ])('JSON of 64 KB and %i bytes gets %s', async (excess, outcome) => {
    const payload = '{"email":"sample@example.org"}'.padEnd(LIMITS.jsonBytes + excess);
    expect(await sendRaw('/auth/code/request', 'application/json', payload)).toBe(outcome);
  });
});

test.each([
  [undefined, ''],
  ['application/json', ''],
  ['application/json', '{}'],
  ['application/x-www-form-urlencoded', ''],
])('an action needs no body: %s %j', async (type, payload) => {
  const [author, substitute] = [await app.verified(), await app.verified()];
  const { id } = await app.postRequest(author);
  expect(await sendRaw(`/requests/${id}/claim`, type, payload, await substitute.token())).toBe('200');
  expect(await sendRaw(`/requests/${id}/cancel`, type, payload, await author.token())).toBe('200');
  expect(await sendRaw('/auth/signout', type, payload, await author.token())).toBe('204');
});

test('answers of the API are neither cached, sniffed nor framed', async () => {
  expect(Object.fromEntries((await app.nobody.get('/me')).headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  });
});

test('the OpenAPI description comes from the schemas', async () => {
  const { paths } = (await app.nobody.get('/openapi.json')).body;
  const { requestBody, responses, security } = paths['/requests'].post;
  expect(requestBody.content['application/json'].schema.properties.durationMin).toMatchObject({
    minimum: 15,
    maximum: 240,
  });
  expect(Object.keys(responses)).toEqual(['200', '201', 'default']);
  expect(Object.keys(paths['/files/{id}'].get.responses[200].content)).toEqual([
    'image/jpeg',
    'application/pdf',
  ]);
  expect([security, paths['/auth/signin'].post.security]).toEqual([[{ token: [] }], []]);
});

describe('the web app', () => {
  const folder = scratchFolder();
  const script = '/index-A2B3C4D5.js';
  let server: Awaited<ReturnType<typeof buildServer>>;

  beforeAll(async () => {
    // A release's folder may be named like a hashed file.
    const web = join(folder, 'releve-20270301.1');
    mkdirSync(web);
    writeFileSync(join(folder, 'private.txt'), 'private');
    writeFileSync(join(web, 'index.html'), 'page');
    writeFileSync(join(web, script), 'script');
    writeFileSync(join(web, `${script}.br`), brotliCompressSync('script'));
    server = await buildServer(app.services, {}, web);
  });
  afterAll(async () => {
    await server.close();
    rmSync(folder, { recursive: true });
  });

  test.each(['/', '/app', requestPagePath('any')])(
    'answers %s with its page, never from a cache',
    async (url) => {
      const { body, headers } = await server.inject(url);
      expect([headers.etag, headers['last-modified']]).toEqual([undefined, undefined]);
      expect([body, headers['cache-control']]).toEqual(['page', 'no-cache']);
      expect(headers['content-security-policy']).toContain("script-src 'self';");
    },
  );

  test('serves a hashed file compressed, to be kept for good', async () => {
    const { headers } = await server.inject({ url: script, headers: { 'accept-encoding': 'br' } });
    expect(headers).toMatchObject({
      'content-encoding': 'br',
      'cache-control': expect.stringContaining('immutable'),
    });
  });

  test.each(['/missing.js', '/..%2fprivate.txt', '/%00', `/${'a'.repeat(5000)}`, '/index.html/x'])(
    'refuses a path that is not one of its files (%#)',
    async (url) => {
      expect([400, 404]).toContain((await server.inject(url)).statusCode);
    },
  );
});
