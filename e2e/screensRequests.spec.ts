import { expect, test } from './support/fixtures';
import { button, requestCard, field, openRow, openTab, shown } from './support/journeys';
import { bodyOf, dayAhead, parisTime } from './support/service';

const segment = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('a withdrawal moves the request back to Open under its author’s eyes', async ({ service, openAs }) => {
  const [requester, substitute] = [
    await service.verified(),
    await service.verified({ lastName: 'Substitute' }),
  ];
  const { id } = await service.postRequest(requester);
  bodyOf(await substitute.post(`/requests/${id}/claim`));
  const a = await openAs(requester);
  await openTab(a, 'My requests');
  await segment(a, 'Covered');
  await expect(shown(a, 'Sample Substitute')).toBeVisible();

  const b = await openAs(substitute);
  await openTab(b, 'My covers');
  await button(b, 'Withdraw').click();
  await button(b, 'Yes, withdraw').click();
  await expect(shown(b, 'No upcoming covers')).toBeVisible();

  await expect(shown(a, 'No covered classes coming up')).toBeVisible();
  await segment(a, 'Open');
  await expect(requestCard(a, 'Sample studio')).toBeVisible();

  await a.getByTestId('alert-banner').waitFor({ state: 'hidden' });
  await button(a, /^Notifications, \d unread/).click();
  await button(a, 'Mark all as read').click();
  await expect(shown(a, 'Unread')).toBeHidden();
  await openRow(a, 'Your substitute withdrew');
  await expect(shown(a, 'Not covered yet')).toBeVisible();
});

test('a cancelled request is posted again from its filled-in form', async ({ service, openAs }) => {
  const requester = await service.verified();
  await service.postRequest(requester, { payCents: 4250, notes: 'Bring a mat' });
  const page = await openAs(requester);
  await openTab(page, 'My requests');
  await button(page, 'Cancel request').click();
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, 'No open requests')).toBeVisible();

  await segment(page, 'Cancelled');
  await button(page, 'Post again').click();
  await expect(field(page, 'Venue name')).toHaveValue('Sample studio');
  await field(page, 'Date').fill(dayAhead(9));
  await button(page, 'Post the request').click();

  await expect(shown(page, /It is listed for instructors nearby.*not covered yet/)).toBeVisible();
  await expect(requestCard(page, 'Sample studio')).toContainText('€42.50');
  expect(bodyOf(await requester.get('/me/requests?segment=open')).items).toMatchObject([
    { startsAt: parisTime(9, '18:00'), notes: 'Bring a mat' },
  ]);
});

test('a long list loads its next page as it is scrolled', async ({ service, openAs }) => {
  const requester = await service.verified();
  for (let day = 1; day <= 32; day++) {
    await service.postRequest(requester, { venueName: `Studio ${day}.`, startsAt: parisTime(day, '18:00') });
  }
  const page = await openAs(requester, { path: '/app/requests' });
  await requestCard(page, 'Studio 1.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(requestCard(page, 'Studio 32.')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('Browse keeps its size under another screen, out of the keyboard’s reach', async ({
  service,
  openAs,
}) => {
  const page = await openAs(await service.verified());
  const list = page.getByTestId('class-list');
  await expect(list).toBeVisible();
  await openRow(page, 'Notifications');

  await expect(list).toBeHidden();
  await expect(page.locator('[role=tablist]')).toBeHidden();
  // A list of no height takes itself to be at its end, and goes on to fetch every page.
  expect(await list.evaluate((element) => element.clientHeight)).toBeGreaterThan(0);
});
