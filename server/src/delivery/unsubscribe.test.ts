import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@releve/core';
import { expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import type { Person } from '../../test/people';

const app = useTestApp();

const wantsMail = async (person: Person) => (await person.get('/me')).body.profile.alertEmails;

async function mailed() {
  const [author, reader] = [await app.verified(), await app.verified({ locale: 'fr' })];
  await app.postRequest(author);
  app.clock.advance(MINUTE_MS);
  await app.housekeep();
  const [mail] = await app.takeMails();
  const link = mail.headers['List-Unsubscribe'].slice(1, -1);
  return { author, reader, mail, link, url: app.url + new URL(link).pathname };
}

const multipart = new FormData();
multipart.set('List-Unsubscribe', 'One-Click');

it.each([
  ['a plain form', new URLSearchParams('List-Unsubscribe=One-Click')],
  ['a multipart form', multipart],
  ['nothing', undefined],
])('a POST of %s unsubscribes that reader alone, with no sign-in, and can be repeated', async (_, body) => {
  const { author, reader, url } = await mailed();
  for (let count = 0; count < 2; count++) {
    const answer = await fetch(url, { method: 'POST', body, redirect: 'error' });
    expect([answer.status, await answer.text()]).toEqual([
      200,
      expect.stringContaining('Désabonnement confirmé'),
    ]);
  }
  expect([await wantsMail(reader), await wantsMail(author)]).toEqual([false, true]);
  expect(app.logLines.join()).not.toContain(reader.profile.unsubscribeToken);
});

it('the visible link opens a page that asks first', async () => {
  const { reader, mail, link, url } = await mailed();
  for (const part of [mail.text, mail.html]) expect(part).toContain(link);
  const answer = await fetch(url);
  expect(answer.headers.get('content-type')).toBe('text/html; charset=utf-8');
  expect(await answer.text()).toMatch(/<form method="post">.*Me désabonner/);
  expect(await wantsMail(reader)).toBe(true);
});

it.each([
  [randomUUID(), 'de, en-GB;q=0.8, fr;q=0.5', 'This link does not work'],
  ['cut-short', '*', 'Ce lien ne fonctionne pas'],
])('a link that names nobody says so, in the browser’s language (%#)', async (token, language, title) => {
  const answer = await fetch(`${app.url}/unsubscribe/${token}`, {
    method: 'POST',
    headers: { 'accept-language': language },
  });
  expect([answer.status, await answer.text()]).toEqual([404, expect.stringContaining(title)]);
});
