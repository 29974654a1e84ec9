import { readdirSync } from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';
import { clientOf, clientWith } from '../../test/client';
import { listeningUrl, spawnCommand } from '../../test/processes';
import { SAMPLE_PASSWORD } from './samples';

it("serves the samples, and leaves the operator's data and mail settings alone", async () => {
  const demo = spawnCommand(['demo'], { DATABASE_URL: 'not a URL', SMTP_URL: 'not a URL' });
  onTestFinished(() => demo.stop());
  const url = await listeningUrl(demo);
  const signIn = async (email) => {
    const { body } = await clientOf(url).post('/auth/signin', { email, password: SAMPLE_PASSWORD });
    return clientWith(url, body.accessToken);
  };

  const inParis = await signIn('b@example.org');
  const { items } = (await inParis.get('/requests?coverable=true')).body;
  expect(items.length).toBeGreaterThan(15);
  expect((await inParis.post(`/requests/${items[0].id}/claim`)).body.myCover).toBe(true);
  expect((await inParis.get('/me/blocks')).body.items).toHaveLength(1);

  for (const [languages, locale] of [
    ['en-GB,fr;q=0.8', 'en'],
    ['fr-FR,en;q=0.8', 'fr'],
  ]) {
    await fetch(`${url}/auth/signin`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'accept-language': languages },
      body: JSON.stringify({ email: 'b@example.org', password: SAMPLE_PASSWORD }),
    });
    expect((await inParis.get('/me')).body.profile.locale).toBe(locale);
  }

  const absent = await signIn('a@example.org');
  expect((await absent.get('/me/timetable')).body.items).toHaveLength(9);
  expect((await absent.get('/me/batches')).body.items).toMatchObject([{ classCount: 9, coveredCount: 3 }]);

  const inLyon = await signIn('pending@example.org');
  const [nearLyon] = (await inLyon.get('/requests')).body.items;
  expect((await inLyon.get(`/requests/${nearLyon.id}`)).body.coverBlock).toBe('not_verified');

  const reviewer = await signIn('reviewer@example.org');
  expect((await reviewer.get('/review/documents')).body.items).toMatchObject([
    { certifications: { length: 4 } },
  ]);
  expect((await reviewer.get('/review/reports')).body.items).toHaveLength(1);
  const { weeks, uncoveredTowns, townFallbacks } = (await reviewer.get('/review/figures')).body;
  for (const list of [weeks.filter(({ covered }) => covered > 0), uncoveredTowns, townFallbacks]) {
    expect(list.length).toBeGreaterThan(2);
  }
  expect(readdirSync(demo.dataDir)).toEqual([]);
});
