import { LIMITS } from '@releve/core';
import { expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { SAMPLE_PDF } from '../../test/people';
import { certificationForm, formWith, plainPicture } from '../../test/uploads';
import { files } from '../database/tables/files';

const app = useTestApp();

const upload = (person, fields = {}, file = SAMPLE_PDF) =>
  person.post('/me/certifications', certificationForm(fields, file));
const idsOf = ({ body }) => body.items.map(({ id }) => id).sort();
const fileCount = () => app.database.db.$count(files);

it('makes a pending certification for each discipline, all with one document', async () => {
  const person = await app.instructor();
  const { status, body } = await upload(person, {
    disciplines: 'yoga, pilates,yoga',
    issuer: ' Fédération ',
  });
  const shared = { status: 'pending', issuer: 'Fédération', expiresOn: '2028-06-30', fileType: 'pdf' };
  expect(status).toBe(201);
  expect(body.items).toMatchObject([
    { ...shared, discipline: 'yoga' },
    { ...shared, discipline: 'pilates', fileUrl: body.items[0].fileUrl },
  ]);
  const me = (await person.get('/me')).body;
  expect(me.profile.verificationStatus).toBe('pending');
  expect(me.certifications).toEqual(body.items.toReversed());
});

it('leaves a verified instructor verified while another certification waits', async () => {
  const person = await app.verified();
  const { body } = await upload(person, { disciplines: 'hiit' }, await plainPicture(40, 40).png().toBuffer());
  expect(body.items[0].fileType).toBe('image');
  expect((await person.get('/me')).body.profile.verificationStatus).toBe('verified');
});

it('answers the same rows to the same upload, even sent twice at once', async () => {
  const person = await app.instructor();
  const photo = await plainPicture(40, 40).jpeg().toBuffer();
  const [first, second] = await Promise.all(
    [1, 2].map(() => upload(person, { disciplines: 'yoga,aqua' }, photo)),
  );
  expect(idsOf(second)).toEqual(idsOf(first));
  expect((await person.get('/me')).body.certifications).toHaveLength(2);
  expect(await fileCount()).toBe(1);
});

it('takes another document, or another discipline for the same one, as new', async () => {
  const person = await app.instructor();
  await upload(person);
  await upload(person, { disciplines: 'yoga,aqua' });
  await upload(person, {}, Buffer.concat([SAMPLE_PDF, Buffer.from('%2')]));
  expect((await person.get('/me')).body.certifications).toHaveLength(3);
  expect(await fileCount()).toBe(2);
});

it("is valid through its last day at one's base", async () => {
  const [parisian, islander] = [
    await app.instructor(),
    await app.instructor({ baseLat: 14.6, baseLng: -61.07 }),
  ];
  app.clock.set('2027-06-30T22:30:00Z');
  expect((await upload(parisian, { expiresOn: '2027-06-30' })).body.error.fields).toEqual({
    expiresOn: 'already_expired',
  });
  expect((await upload(islander, { expiresOn: '2027-06-30' })).body.items[0].expiresOn).toBe('2027-06-30');
});

it.each([
  [{ disciplines: '' }, { disciplines: 'required' }],
  [{ disciplines: 'yoga,judo' }, { 'disciplines.1': 'invalid' }],
  [{ number: ' ' }, { number: 'required' }],
  [{ issuer: 'a'.repeat(LIMITS.nameLength + 1) }, { issuer: 'too_long' }],
  [{ expiresOn: '2028-02-30' }, { expiresOn: 'invalid_day' }],
  [{ expiresOn: '30/06/2028' }, { expiresOn: 'invalid_day' }],
])('refuses %j and keeps no file', async (values, fields) => {
  const answer = await upload(await app.instructor(), values);
  expect([answer.status, answer.body.error.fields]).toEqual([400, fields]);
  expect(await fileCount()).toBe(0);
});

it('names every missing part', async () => {
  const person = await app.instructor();
  const { body } = await person.post('/me/certifications', formWith(undefined, { disciplines: 'yoga' }));
  expect(body.error.fields).toEqual({
    number: 'required',
    issuer: 'required',
    expiresOn: 'required',
    file: 'required',
  });
});

it('holds the limit on documents, even against uploads at once', async () => {
  const person = await app.instructor();
  await person.put('/me/photo', formWith(await plainPicture(40, 40).png().toBuffer()));
  for (let held = 0; held < LIMITS.documentsPerAccount - 1; held++) await app.certify(person);
  const answers = await Promise.all(['A', 'B', 'C'].map((number) => upload(person, { number })));
  expect(answers.map(outcomeOf).sort()).toEqual(['201', '403 too_many_documents', '403 too_many_documents']);
});
