import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { batchPagePath, inZone } from '@releve/core';
import { sampleEntry, sampleRequest } from '../server/test/people';
import { expect, test } from './support/fixtures';
import { button, field, openRow, openTab, shown } from './support/journeys';
import { expectLegible } from './support/legibility';
import { bodyOf, dayAhead, PARIS, parisTime } from './support/service';

/** At any hour, this evening is still to come in one of them. */
const TOWNS = [
  { city: 'Paris', zone: 'Europe/Paris', ...PARIS },
  { city: 'Papeete', zone: 'Pacific/Tahiti', lat: -17.5416, lng: -149.5667 },
];

async function fillTimetable(person, entries) {
  for (const entry of entries) bodyOf(await person.put(`/me/timetable/${randomUUID()}`, sampleEntry(entry)));
}

/** Returns how to read the taps, and the fields filled in, that the page has had since. */
async function countGestures(page: Page) {
  const counts = await page.evaluateHandle(() => {
    const counted = { taps: 0, fields: 0 };
    addEventListener('pointerdown', () => counted.taps++, true);
    addEventListener('input', () => counted.fields++, true);
    return counted;
  });
  return () => counts.jsonValue();
}

test('ill today: three usual classes take three taps, and nothing typed', async ({ service, openAs }) => {
  const { zone, ...town } = TOWNS.find((candidate) => inZone(new Date(), candidate.zone).hour < 16);
  const author = await service.verified();
  await fillTimetable(
    author,
    [18, 19, 20].map((hour) => ({
      ...town,
      weekday: inZone(new Date(), zone).weekday % 7,
      startMin: hour * 60,
    })),
  );
  const page = await openAs(author);
  const gestures = await countGestures(page);

  await openTab(page, 'Post');
  await button(page, "I'm away").click();
  await button(page, 'Post 3 classes').click();

  await expect(shown(page, '0 of 3 covered')).toBeVisible();
  expect(await gestures()).toEqual({ taps: 3, fields: 0 });
  const { items } = bodyOf(await author.get('/me/requests'));
  expect(items.map(({ startsAt }) => inZone(startsAt, zone).hour)).toEqual([18, 19, 20]);

  await openTab(page, 'Post');
  await button(page, "I'm away").click();
  await expect(page.getByRole('checkbox', { name: 'Already posted', disabled: true })).toHaveCount(3);
});

test('two weeks away: 28 classes take four taps and two dates, and make one alert', async ({
  service,
  openAs,
}) => {
  const [author, neighbour] = [await service.verified(), await service.verified()];
  await fillTimetable(
    author,
    [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => [
      { weekday, startMin: 10 * 60, venueName: 'Sample club' },
      { weekday, startMin: 18 * 60, venueName: 'Sample studio' },
    ]),
  );
  const page = await openAs(author);
  const gestures = await countGestures(page);

  await openTab(page, 'Post');
  await button(page, "I'm away").click();
  await page.getByRole('radio', { name: 'Dates' }).click();
  await field(page, 'First day').fill(dayAhead(2));
  await field(page, 'Last day').fill(dayAhead(15));
  await expectLegible(page);
  await button(page, 'Post 28 classes').click();

  await expect(shown(page, '28 classes posted')).toBeVisible();
  expect(await gestures()).toEqual({ taps: 4, fields: 2 });
  const alerts = async () =>
    bodyOf(await neighbour.get('/me/notifications')).items.filter(({ kind }) => kind === 'new_nearby');
  await expect.poll(alerts).toMatchObject([{ classCount: 28 }]);

  bodyOf(await neighbour.post(`/requests/${(await alerts())[0].requestId}/claim`));
  await expect(shown(page, '1 of 28 covered')).toBeVisible();
  await button(page, 'Cancel the 27 still open').click();
  await button(page, 'Cancel them').click();
  await expect(shown(page, '1 of 1 covered')).toBeVisible();
  await expect(shown(page, 'No open requests')).toBeVisible();
});

test("a batch's alert and link open its classes, and the result says which were won", async ({
  service,
  openAs,
}) => {
  const [author, substitute, rival] = [
    await service.verified(),
    await service.verified(),
    await service.verified(),
  ];
  const page = await openAs(substitute);
  const batch = {
    id: randomUUID(),
    requests: ['A', 'B', 'C', 'D'].map((letter, index) =>
      sampleRequest(new Date(), { venueName: `Studio ${letter}`, startsAt: parisTime(index + 2, '18:00') }),
    ),
  };
  bodyOf(await author.post('/requests/batch', batch));

  await button(page, /^Notifications/).click();
  await page.getByRole('button', { name: '4 new classes nearby' }).first().click();
  await button(page, 'Tick all').click();
  await page.getByRole('checkbox', { name: 'Studio D' }).click();
  await expectLegible(page);

  const contested = `/requests/${batch.requests[1].id}/claim`;
  await page.route(
    (url) => url.pathname === contested,
    async (route) => {
      bodyOf(await rival.post(contested));
      await route.continue();
    },
  );
  await button(page, 'Cover 3 classes · €105').click();

  await expect(shown(page, "You're confirmed for 2 of 3 classes")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Studio B' })).toContainText('Already covered');
  const { items } = bodyOf(await substitute.get('/me/covers'));
  expect(items.map(({ venueName }) => venueName)).toEqual(['Studio A', 'Studio C']);
  await openRow(page, 'Studio C');
  await expect(shown(page, '1 rue de Rivoli')).toBeVisible();

  await page.goto(batchPagePath(batch.id));
  await expect(page.getByRole('checkbox')).toHaveText([/Studio D/]);
  bodyOf(await rival.post(`/requests/${batch.requests[3].id}/claim`));
  await expect(shown(page, 'None of these classes is left')).toBeVisible();
});
