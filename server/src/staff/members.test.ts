import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { SAMPLE_PROFILE } from '../../test/people';
import { idsOf } from '../../test/requests';

const app = useTestApp();

it('finds members as their names are typed, and reads no character as a pattern', async () => {
  const reviewer = await app.reviewer();
  await app.instructor({ firstName: 'Élève-Témoin', lastName: 'D’Été', email: 'first@example.org' });
  await app.instructor({ firstName: '100%', lastName: 'Back\\slash', email: 'second_one@example.org' });
  const expected = {
    'eleve temoin': ['first'],
    "  D'ETE  élève ": ['first'],
    ['Été'.normalize('NFD')]: ['first'],
    'FIRST@EXAMPLE': ['first'],
    '%': ['second_one'],
    _: ['second_one'],
    '\\': ['second_one'],
    '.*': [],
    "' or 1=1 --": [],
    '': ['first', 'second_one'],
  };
  for (const [text, names] of Object.entries(expected)) {
    const { items } = (await reviewer.get(`/review/members?q=${encodeURIComponent(text)}`)).body;
    expect(items.map(({ email }) => email.split('@')[0]).sort(), text).toEqual(names);
  }
});

it('finds a member by the name that they last saved', async () => {
  const [reviewer, member] = [await app.reviewer(), await app.account('member@example.org')];
  const countOf = async (q: string) => (await reviewer.get(`/review/members?q=${q}`)).body.items.length;
  await member.put('/me/profile', { ...SAMPLE_PROFILE, lastName: 'Former' });
  expect(await countOf('former+member@')).toBe(1);
  await member.put('/me/profile', { ...SAMPLE_PROFILE, lastName: 'Øther' });
  expect([await countOf('former'), await countOf('øther+member@')]).toEqual([0, 1]);
});

it('pages through every match once, even among members of the same instant', async () => {
  const reviewer = await app.reviewer();
  await app.database.db.execute(sql`
    with added as (
      insert into users (email, created_at)
      select n || '@example.org', '2027-01-01'::date + n % 3 from generate_series(1, 2100) n
      returning *
    )
    insert into profiles (user_id, first_name, last_name, search_text, disciplines, base_label, base_lat, base_lng, radius_km, locale, created_at)
    select id, 'Sample', 'Member', email, '{yoga}', 'Paris', 48, 2, 5, 'en', created_at from added`);

  for (const [q, count] of [
    ['', 2100],
    ['00@', 21],
  ] as const) {
    const found = [];
    let cursor = '';
    do {
      const { body } = await reviewer.get(`/review/members?limit=100&q=${q}${cursor}`);
      found.push(...idsOf(body.items));
      cursor = body.nextCursor && `&cursor=${body.nextCursor}`;
    } while (cursor);
    expect([found.length, new Set(found).size]).toEqual([count, count]);
  }
});

it("gives the last day of a member's approved certifications", async () => {
  const member = await app.verified({ expiresOn: '2027-01-31' });
  await app.certify(member, { status: 'pending', expiresOn: '2030-01-01' });
  const { body } = await (await app.reviewer()).get('/review/members');
  expect(body.items).toMatchObject([{ certifiedUntil: '2027-01-31' }]);
});

it("counts a member's posts, covers and withdrawals, but not what staff took back", async () => {
  const [reviewer, author, member] = [await app.reviewer(), await app.instructor(), await app.verified()];
  const { id } = await app.postRequest(author);
  for (const action of ['claim', 'withdraw', 'claim']) await member.post(`/requests/${id}/${action}`);
  const read = async ({ profileId }) => (await reviewer.get(`/review/members/${profileId}`)).body;

  expect(await read(author)).toMatchObject({
    postCount: 1,
    coverCount: 0,
    withdrawalCount: 0,
    certifications: [],
    certifiedUntil: null,
  });
  expect(await read(member)).toMatchObject({
    postCount: 0,
    coverCount: 1,
    withdrawalCount: 1,
    certifications: [{ discipline: 'yoga' }],
  });
  await reviewer.post(`/review/members/${member.profileId}/suspend`, { reason: 'A reason' });
  expect(await read(member)).toMatchObject({ coverCount: 0, withdrawalCount: 1 });
});
