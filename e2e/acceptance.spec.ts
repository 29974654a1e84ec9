import { clockText, dayIn, MINUTE_MS } from '@releve/core';
import { test } from './support/community';
import { expect } from './support/fixtures';
import {
  approve,
  button,
  requestCard,
  cover,
  coverButton,
  field,
  openTab,
  postRequest,
  setUpProfile,
  shown,
  submitRequest,
} from './support/journeys';

const VENUE = 'Sample studio';

const segment = (page, name) => page.getByRole('radio', { name, exact: true });

test('1. a new account sets up its profile, then finds Browse empty', async ({ openAs }) => {
  const page = await openAs({ email: 'sample@example.org' });
  await expect(page.getByRole('heading', { name: 'Profile setup' })).toBeVisible();
  await setUpProfile(page, 'Sample');
  await expect(shown(page, 'No classes to cover nearby right now')).toBeVisible();
});

test('2. a class posted nearby arrives live, with a banner that opens it', async ({ member }) => {
  const [a, b] = [await member('A'), await member('B')];
  await expect(shown(b, /^Live$/)).toBeVisible();
  const banner = b.getByTestId('alert-banner').getByText(VENUE);

  await Promise.all([
    postRequest(a, VENUE),
    expect(requestCard(b, VENUE))
      .toContainText(/18:00–19:00/, { timeout: 60_000 })
      .then(() => banner.click()),
  ]);

  await expect(coverButton(b)).toBeEnabled();
  await expect(shown(a, /It is listed for instructors nearby/)).toBeVisible();
});

test('3. a tap confirms the substitute, and the request moves to Covered with their name', async ({
  member,
}) => {
  const [a, b] = [await member('A'), await member('B')];
  await postRequest(a, VENUE);

  await cover(b, VENUE);

  await expect(b.getByRole('link', { name: 'Directions' })).toBeVisible();
  await expect(shown(a, 'No open requests')).toBeVisible();
  await segment(a, 'Covered').click();
  await expect(requestCard(a, VENUE)).toBeVisible();
  await expect(shown(a, 'Sample B Tester')).toBeVisible();
});

test('4. of two who tap together, exactly one is confirmed', async ({ applicant, member }) => {
  await postRequest(await applicant('A'), VENUE);
  const rivals = [await member('B'), await member('C')];

  // Neither claim reaches the server until both have been tapped.
  const held = [];
  for (const page of rivals) {
    await page.route('**/claim*', async (route) => {
      if (held.push(route) === rivals.length) await Promise.all(held.map((claim) => claim.continue()));
    });
    await requestCard(page, VENUE).click();
  }
  await Promise.all(rivals.map((page) => coverButton(page).click()));

  const outcomes = rivals.map((page) => shown(page, /^(You're confirmed|Already covered)$/).textContent());
  expect((await Promise.all(outcomes)).sort()).toEqual(['Already covered', "You're confirmed"]);
});

test('5. someone pending review sees the button disabled, and why', async ({ applicant }) => {
  await postRequest(await applicant('A'), VENUE);
  const b = await applicant('B');

  await requestCard(b, VENUE).click();

  await expect(coverButton(b)).toBeDisabled();
  await expect(shown(b, 'Your certification is pending review.')).toBeVisible();
});

test("6. one's own request has no cover button", async ({ member }) => {
  const a = await member('A');
  await postRequest(a, VENUE);

  await openTab(a, 'Browse');
  await expect(requestCard(a, VENUE)).toContainText('Your request');
  await requestCard(a, VENUE).click();

  await expect(button(a, 'Cancel request')).toBeVisible();
  await expect(coverButton(a)).toBeHidden();
});

test('7. a class that overlaps a cover is refused, naming that cover', async ({ applicant, member }) => {
  const [a, b] = [await applicant('A'), await member('B')];
  await postRequest(a, VENUE);
  await postRequest(a, 'Other club', { time: '18:30' });
  await cover(b, VENUE);
  await button(b, 'Back').click();

  await requestCard(b, 'Other club').click();

  await expect(shown(b, 'This class overlaps one of yours')).toContainText(VENUE);
  await expect(coverButton(b)).toBeDisabled();
});

test('8. a start ten minutes away is refused, and nothing is saved', async ({ applicant }) => {
  const a = await applicant('A');
  const soon = new Date(Date.now() + 10 * MINUTE_MS);

  await submitRequest(a, VENUE, {
    day: dayIn(soon, 'Europe/Paris'),
    time: clockText(soon, 'Europe/Paris', 'en'),
  });

  await expect(shown(a, 'The class must start at least 30 minutes from now')).toBeVisible();
  await expect(field(a, 'Venue name')).toHaveValue(VENUE);
  await openTab(a, 'My requests');
  await expect(shown(a, 'No open requests')).toBeVisible();
});

test('9. cancelling a covered request tells the substitute', async ({ applicant, member }) => {
  const [a, b] = [await applicant('A'), await member('B')];
  await postRequest(a, VENUE);
  await cover(b, VENUE);

  await segment(a, 'Covered').click();
  await button(a, 'Cancel request').click();
  await button(a, 'Yes, cancel it').click();

  await segment(a, 'Cancelled').click();
  await expect(requestCard(a, VENUE)).toContainText('Cancelled');
  await expect(shown(b, 'This class was cancelled')).toBeVisible();
  await button(b, 'Back').click();
  await button(b, /^Notifications/).click();
  await expect(b.getByRole('heading', { name: 'Notifications' })).toBeVisible();
  await expect(b.getByTestId('alert-banner')).toBeHidden();
  await expect(b.getByRole('button', { name: 'Class cancelled' })).toContainText(VENUE);
});

test('10. offline, Browse keeps its list, says so, and covers nothing', async ({ applicant, member }) => {
  await postRequest(await applicant('A'), VENUE);
  const b = await member('B');
  await expect(requestCard(b, VENUE)).toBeVisible();

  await b.context().setOffline(true);

  await expect(shown(b, 'Offline – may be outdated')).toBeVisible();
  await requestCard(b, VENUE).click();
  await expect(coverButton(b)).toBeDisabled();

  await b.context().setOffline(false);
  await expect(coverButton(b)).toBeEnabled();
});

test('12. an approval verifies its owner and enables the button, live', async ({ applicant, reviewer }) => {
  await postRequest(await applicant('A'), VENUE);
  const b = await applicant('B');
  await requestCard(b, VENUE).click();
  await expect(coverButton(b)).toBeDisabled();

  await approve(reviewer, 'Sample B');

  await expect(coverButton(b)).toBeEnabled();
  await button(b, 'Back').click();
  await openTab(b, 'Settings');
  await expect(shown(b, /^Verified$/)).toBeVisible();
});
