import { expect, test } from './support/fixtures';
import { button, field, openReviewQueue, openRow, shown } from './support/journeys';
import { REVIEWER_EMAIL } from './support/service';

/** Taps again on the same spot once `swapped` shows. The page's clock is stopped, so load cannot part the taps. */
async function doubleTap(control, swapped, position = undefined) {
  const page = control.page();
  await control.hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await control.click({ position });
  for (let ms = 0; ms < 300 && !(await swapped.isVisible()); ms += 5) {
    await page.clock.runFor(5);
    await swapped.waitFor({ timeout: 300 }).catch(() => undefined);
  }
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
  await expect(swapped).toBeVisible();
}

test('a double tap skips no step of signing up', async ({ service, page }) => {
  const email = 'sample@example.org';
  const codeRequests = [];
  page.on('request', (call) => call.url().endsWith('/auth/code/request') && codeRequests.push(call));
  await page.clock.install();
  await page.goto(service.url);
  await field(page, 'E-mail').fill(email);
  const codeField = field(page, 'Six-digit code');
  const code = await service.codeAfter(email, () => doubleTap(button(page, 'Send me a code'), codeField));

  await test.step('nor does closing the app to read the mail', () => page.reload());
  await codeField.fill(code);
  await button(page, 'Sign in').dblclick();
  expect(codeRequests).toHaveLength(1);

  await field(page, 'First name').fill('Sample');
  await field(page, 'Last name').fill('Tester');
  await page.getByRole('checkbox', { name: 'Yoga' }).click();
  await field(page, 'Home base address').fill('75011 Paris');
  await doubleTap(button(page, 'Continue'), field(page, 'Certification number'));
  await button(page, 'Add it later').click();

  await test.step('and removes one filter', async () => {
    await button(page, 'Filters').click();
    for (const name of ['Yoga', 'Pilates']) await page.getByRole('checkbox', { name }).click();
    await button(page, 'Close').click();
    const chips = page.getByRole('button', { name: /^Remove/ });
    await chips.first().dblclick();
    await expect(chips).toHaveCount(1);
  });
});

test('Approve waits for the document, and a double tap on it opens no other', async ({ service, openAs }) => {
  for (const lastName of ['First', 'B', 'C', 'D', 'E', 'F', 'G', 'H']) await service.pending({ lastName });
  const page = await openAs({ email: REVIEWER_EMAIL }, { prepare: (blank) => blank.clock.install() });
  await openReviewQueue(page);

  const downloads = [];
  await page.route('**/files/*', (route) => downloads.push(route) && route.abort());
  await openRow(page, 'Sample First');
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(shown(page, 'Offline')).toBeHidden();
  await expect(button(page, 'Approve')).toBeDisabled();
  expect(downloads).toHaveLength(1);
  await page.unroute('**/files/*');
  await button(page, 'Try again').click();

  // The button's middle lies over the gap between two applicants.
  await doubleTap(button(page, 'Approve'), page.getByRole('heading', { name: 'Review queue' }), {
    x: 40,
    y: 8,
  });
  await expect(page.getByRole('button', { name: /^Sample/ })).toHaveCount(7);
});
