import { expect, test } from './support/fixtures';
import { button, field, openReviewQueue, openRow, openTab, shown } from './support/journeys';
import { expectLegible } from './support/legibility';
import { bodyOf, parisTime, REVIEWER_EMAIL } from './support/service';

async function check(page, landmark) {
  await expect(shown(page, landmark)).toBeVisible();
  await expectLegible(page);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`an instructor's own screens are accessible, ${colorScheme}`, async ({ service, openAs }) => {
    const [person, other] = [await service.verified(), await service.verified({ phone: '0612345678' })];
    const own = await service.postRequest(person);
    bodyOf(await other.post(`/requests/${own.id}/claim`));
    const taken = await service.postRequest(other, { startsAt: parisTime(3, '18:00') });
    bodyOf(await person.post(`/requests/${taken.id}/claim`));
    const page = await openAs(person, { colorScheme });

    await openTab(page, 'My requests');
    await check(page, 'No open requests');
    await page.getByRole('radio', { name: 'Covered' }).click();
    await check(page, 'Covered by');
    await openTab(page, 'My covers');
    await check(page, 'Withdraw');
    await openTab(page, 'Settings');
    await check(page, 'Verified');

    for (const [row, landmark] of [
      ['Notifications', 'Your class is covered'],
      ['Edit profile', 'First name'],
      ['Certifications', 'Renew'],
      ['Password', 'New password'],
      ['Data credits', 'GeoNames'],
    ]) {
      await openRow(page, row);
      await check(page, landmark);
      await button(page, 'Back').click();
    }

    await openRow(page, 'Availability');
    await check(page, 'Weekly time slots');
    await openRow(page, 'Monday');
    await page.getByRole('radio', { name: 'Time slots' }).click();
    await button(page, 'Save').click();
    await check(page, 'This is required');
  });

  test(`setup and review are accessible, ${colorScheme}`, async ({ service, openAs }) => {
    const newcomer = await openAs({ email: 'sample-new@example.org' }, { colorScheme });
    await button(newcomer, 'Continue').click();
    await check(newcomer, 'This is required');
    await field(newcomer, 'First name').fill('Sample');
    await field(newcomer, 'Last name').fill('Newcomer');
    await newcomer.getByRole('checkbox', { name: 'Yoga' }).click();
    await field(newcomer, 'Home base address').fill('Nantes');
    await button(newcomer, 'Continue').click();
    await check(newcomer, 'Your certification');

    await service.pending({ lastName: 'Applicant' });
    const reviewer = await openAs({ email: REVIEWER_EMAIL }, { colorScheme });
    await openReviewQueue(reviewer);
    await check(reviewer, 'Sample Applicant');
    await openRow(reviewer, 'Sample Applicant');
    await check(reviewer, 'Open the document');
    await button(reviewer, 'Reject').click();
    await check(reviewer, 'Reject this certification?');
  });
}
