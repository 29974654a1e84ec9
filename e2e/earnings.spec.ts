import { readFileSync } from 'node:fs';
import { monthOf, shiftMonth } from '@releve/core';
import { parse } from 'csv-parse/sync';
import { openDatabase } from '../server/src/database/open';
import { peopleOf } from '../server/test/people';
import { insertRequests, requestRow } from '../server/test/requests';
import { test as base, expect } from './support/fixtures';
import { button, openTab, shown } from './support/journeys';
import { expectLegible } from './support/legibility';
import { dayAhead } from './support/service';

const email = 'sample-substitute@example.org';
const lastMonth = () => shiftMonth(monthOf(dayAhead(0)), -1);

// No route posts a class in the past, so these are written before the server starts.
const test = base.extend({
  dataDir: async ({ dataDir }, use) => {
    const database = await openDatabase({ dataDir });
    const people = peopleOf({ database, now: () => new Date() }, '');
    const [requester, substitute] = [await people.verified(), await people.verified({ email })];
    const cover = (day, venueName) =>
      requestRow(people.newRequest({ startsAt: `${day}T10:00Z`, venueName, payCents: 1999 }), {
        status: 'covered',
        requesterId: requester.profileId,
        substituteId: substitute.profileId,
      });
    await insertRequests(database.db, [
      cover(`${lastMonth()}-10`, 'Forme; "Plus"'),
      cover(`${lastMonth()}-11`, 'Salle d’été'),
      cover(`${lastMonth()}-12`, 'Sample studio'),
      cover(`${shiftMonth(lastMonth(), -24)}-10`, 'Late payer'),
    ]);
    await database.close();
    await use(dataDir);
  },
});

test("a month's earnings are added up, ticked as paid and exported", async ({ openAs }) => {
  const page = await openAs({ email });
  const tick = (venue) => page.getByRole('checkbox', { name: venue });
  await openTab(page, 'My covers');
  await button(page, 'Earnings').click();
  await button(page, 'Previous month').click();
  await expect(page.getByLabel('Earned: €59.97')).toBeVisible();
  await expect(shown(page, '1 earlier cover unpaid')).toBeVisible();

  await tick('Forme').click();
  await tick('Sample studio').click();
  await expect(page.getByLabel('Still to be paid: €19.99')).toBeVisible();
  await tick('Sample studio').click();
  await expect(page.getByLabel('Still to be paid: €39.98')).toBeVisible();
  await button(page, '1 earlier cover unpaid').click();
  await expect(tick('Late payer')).toBeInViewport();
  await expectLegible(page);

  const year = lastMonth().slice(0, 4);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, `Export ${year}`).click(),
  ]);
  expect(download.suggestedFilename()).toBe(`releve-${year}.csv`);
  const text = readFileSync(await download.path(), 'utf8');
  expect(text[0]).toBe('\ufeff');
  expect(parse(text, { bom: true, columns: true })).toMatchObject([
    { Venue: 'Forme; "Plus"', 'Pay (EUR)': '19.99', 'Paid on': expect.stringMatching(/^\d{4}-/) },
    { Venue: 'Salle d’été', 'Paid on': '' },
    { Venue: 'Sample studio', 'Paid on': '' },
  ]);
});
