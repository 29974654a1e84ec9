import { readFileSync } from 'node:fs';
import { requestPagePath } from '@releve/core';
import { expect, test } from './support/fixtures';
import { button, field, openRow, shown } from './support/journeys';
import { expectLegible } from './support/legibility';
import { bodyOf, REVIEWER_EMAIL } from './support/service';

const AWKWARD = '<img src=x onerror=alert(1)> {{name}} 100%';
const DESK = { width: 1280, height: 800 };

async function giveReason(page, action, confirmation, reason = AWKWARD) {
  await openRow(page, action);
  await field(page, 'Reason').fill(reason);
  await button(page, confirmation).click();
  await expect(field(page, 'Reason')).toBeHidden();
}

test('a class is reported, then removed from its report', async ({ service, openAs }) => {
  const { id } = await service.postRequest(await service.instructor(), { notes: 'Abusive notes' });
  const reviewer = await openAs({ email: REVIEWER_EMAIL });
  await openRow(reviewer, 'Reports');
  await expect(shown(reviewer, 'No open report')).toBeVisible();

  const reporter = await openAs(await service.instructor(), { path: requestPagePath(id) });
  await openRow(reporter, 'More');
  await giveReason(reporter, 'Report this class', 'Send the report');
  await expect(shown(reporter, 'Report sent')).toBeVisible();
  await button(reporter, 'Close').click();

  await expect(shown(reviewer, AWKWARD)).toBeVisible();
  await expect(shown(reviewer, 'Abusive notes')).toBeVisible();
  await expectLegible(reviewer);
  await giveReason(reviewer, 'Remove class', 'Yes, remove');
  await expect(shown(reporter, 'Our staff have removed this class')).toBeVisible();
  for (const page of [reporter, reviewer]) await expect(page.getByText('Abusive notes')).toHaveCount(0);

  await button(reviewer, 'Close report').click();
  await expect(shown(reviewer, 'No open report')).toBeVisible();
});

test('staff at a desk read the figures, then revoke, suspend and restore a member', async ({
  service,
  openAs,
}) => {
  const person = await service.verified({ lastName: 'Témoin' });
  const { id } = await service.postRequest(await service.instructor(), { precision: 'town' });
  bodyOf(await person.post(`/requests/${id}/claim`));
  const member = await openAs(person);
  const reviewer = await openAs({ email: REVIEWER_EMAIL }, { viewport: DESK });

  await openRow(reviewer, 'Figures');
  await expect(reviewer.getByRole('img', { name: 'Posted: 1. Covered: 1.' })).toBeVisible();
  await expect(shown(reviewer, 'Department 75')).toBeVisible();
  await expectLegible(reviewer);
  await button(reviewer, 'Back').click();

  await openRow(reviewer, 'Members');
  await expect(shown(reviewer, 'Sample Instructor')).toBeVisible();
  await field(reviewer, 'Search by name or e-mail').fill('temoin');
  await expect(shown(reviewer, 'Sample Instructor')).toBeHidden();
  await openRow(reviewer, 'Sample Témoin');
  await giveReason(reviewer, 'Revoke', 'Yes, revoke', 'Forged');
  await expect(shown(member, 'Reason: Forged')).toBeVisible();

  await giveReason(reviewer, 'Suspend account', 'Yes, suspend');
  await expect(member.getByRole('heading', { name: 'Account suspended' })).toBeVisible();
  for (const page of [member, reviewer]) {
    await expect(shown(page, AWKWARD)).toBeVisible();
    await expectLegible(page);
  }
  const [download] = await Promise.all([
    member.waitForEvent('download'),
    openRow(member, 'Download my data'),
  ]);
  expect(JSON.parse(readFileSync(await download.path(), 'utf8'))).toMatchObject({
    staffActions: [{}, {}],
    files: [{ contentBase64: expect.stringMatching(/./) }],
  });
  const [privacy] = await Promise.all([member.context().waitForEvent('page'), openRow(member, 'Privacy')]);
  await expect(privacy.getByRole('heading', { name: 'Whom to write to' })).toBeVisible();
  await privacy.close();
  await expect(button(member, 'Delete account')).toBeVisible();

  await giveReason(reviewer, 'Restore account', 'Yes, restore', 'A mistake');
  await expect(member.getByRole('tab', { name: 'Browse' })).toBeVisible();
});
