import { DAY_MS, LIMITS, MINUTE_MS } from '@releve/core';
import { expect, it } from 'vitest';
import { START, useTestApp } from '../../test/app';
import { PARIS } from '../../test/people';
import { insertRequests, requestRow } from '../../test/requests';
import { queuedMails } from '../database/tables/mail';
import { streets } from '../database/tables/streets';

const app = useTestApp();

const read = async () => (await (await app.reviewer()).get('/review/figures')).body;

/** Unless told otherwise, a class posted last week that started yesterday with no substitute. */
const add = (...rows) =>
  insertRequests(
    app.database.db,
    rows.map(({ postedAt = '2027-02-24T12:00Z', startsAt = '2027-02-28T12:00Z', coveredAfter, ...values }) =>
      requestRow(app.newRequest({ startsAt }), {
        createdAt: new Date(postedAt),
        ...(coveredAfter && {
          status: 'covered',
          coveredAt: new Date(Date.parse(postedAt) + coveredAfter * MINUTE_MS),
        }),
        ...values,
      }),
    ),
  );

it('has every week, and no median, on an empty service', async () => {
  const { weeks, ...rest } = await read();
  expect(weeks.map(({ posted }) => posted)).toEqual(Array(LIMITS.figureWeeks).fill(0));
  expect(rest).toEqual({
    medianMinutesToCover: null,
    uncoveredTowns: [],
    uncoveredDisciplines: [],
    townFallbacks: [],
    queue: { documentCount: 0, oldestAt: null },
    mail: { waiting: 0, failing: 0 },
  });
});

it('counts classes by their week of posting in Paris, and where they go uncovered', async () => {
  await add(
    { postedAt: '2026-12-13T22:59Z', coveredAfter: 9000 },
    { postedAt: '2026-12-13T23:00Z', coveredAfter: 10 },
    { coveredAfter: 30 },
    { coveredAfter: 600 },
    { coveredAfter: 9000, status: 'cancelled' },
    { removedAt: new Date(START) },
    {},
    { city: 'Lyon', discipline: 'aqua', status: 'expired' },
    { city: 'Lyon', discipline: 'aqua' },
    { postedAt: '2027-02-28T23:00Z', startsAt: '2027-03-05T12:00Z' },
  );
  const { weeks, ...rest } = await read();
  expect(weeks.filter(({ posted }) => posted > 0)).toEqual([
    { monday: '2026-12-14', posted: 1, covered: 1, uncovered: 0, cancelled: 0 },
    { monday: '2027-02-22', posted: 6, covered: 2, uncovered: 3, cancelled: 1 },
    { monday: '2027-03-01', posted: 1, covered: 0, uncovered: 0, cancelled: 0 },
  ]);
  expect(rest).toMatchObject({
    medianMinutesToCover: 30,
    uncoveredTowns: [
      { city: 'Lyon', uncovered: 2, posted: 2 },
      { city: 'Paris', uncovered: 1, posted: 6 },
    ],
    uncoveredDisciplines: [
      { discipline: 'aqua', uncovered: 2 },
      { discipline: 'yoga', uncovered: 1 },
    ],
  });
});

it('takes the median of covered classes only, halfway between two', async () => {
  await add(...Array(3).fill({}));
  await add({ coveredAfter: 10 }, { coveredAfter: 20 });
  expect(await read()).toMatchObject({
    medianMinutesToCover: 15,
    uncoveredTowns: [{ posted: 5, uncovered: 3 }],
  });
});

it('names the departments whose addresses fell back to a town', async () => {
  const at = (lat, lng) => ({ lat, lng, precision: 'town' });
  const [ajaccio, london] = [at(41.9268, 8.7369), at(51.5, -0.12)];
  await add({}, ajaccio, ajaccio, at(PARIS.lat, PARIS.lng), london);
  await app.database.db.insert(streets).values({
    ...PARIS,
    commune: '75056',
    city: 'Paris',
    postcode: '75004',
    name: 'Rue',
    terms: 'rue',
    numbers: {},
  });
  expect((await read()).townFallbacks).toEqual([
    { department: '2A', towns: ['Ajaccio'], requestCount: 2, hasStreets: false },
    { department: '75', towns: [expect.stringContaining('Paris')], requestCount: 1, hasStreets: true },
  ]);
});

it('names the very town and department that an address resolved to', async () => {
  const towns = [
    ['2B', 'Bastia'],
    ['33', 'Pineuilh'],
    ['93', 'Pierrefitte-sur-Seine'],
    ['972', 'Fort-de-France'],
    ['976', 'Mamoudzou'],
    ['988', 'Nouméa'],
  ];
  const person = await app.account();
  for (const [, name] of towns) {
    const { lat, lng, city, precision } = (
      await person.get(`/geo/resolve?address=${encodeURIComponent(name)}`)
    ).body;
    await add({ lat, lng, city, precision });
  }
  const { townFallbacks } = await read();
  expect(townFallbacks.map((row) => [row.department, ...row.towns]).sort()).toEqual(towns);
});

it('counts the documents that wait, and the mail that waits or fails', async () => {
  const applicant = await app.verified();
  const { fileId } = await app.certify(applicant, { status: 'pending' });
  await app.certify(applicant, { status: 'pending', discipline: 'aqua', fileId });
  app.clock.advance(DAY_MS);
  await app.certify(applicant, { status: 'pending' });
  const mail = { to: applicant.email, rank: 1, dueAt: app.clock.now(), expiresAt: new Date('2028-01-01') };
  await app.database.db.insert(queuedMails).values(
    [0, 1, 3].map((attempts) => ({
      ...mail,
      attempts,
      content: { type: 'text' as const, subject: '', text: '' },
    })),
  );
  expect(await read()).toMatchObject({
    queue: { documentCount: 2, oldestAt: START },
    mail: { waiting: 3, failing: 1 },
  });
});
