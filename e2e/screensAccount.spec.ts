import { notificationKindsOf } from '../server/test/requests';
import { expect, test } from './support/fixtures';
import { button, requestCard, field, openRow, openTab, shown } from './support/journeys';
import { bodyOf, parisTime } from './support/service';

test('availability: slots up to midnight decide alerts, and the switch stops them', async ({
  service,
  openAs,
}) => {
  const [requester, substitute] = [await service.verified(), await service.verified()];
  const page = await openAs(substitute);
  await openTab(page, 'Settings');
  await openRow(page, 'Availability');

  await openRow(page, 'Monday');
  await page.getByRole('radio', { name: 'Time slots' }).click();
  await field(page, 'From').fill('22:00');
  await field(page, 'To').fill('00:00');
  for (const name of ['Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday']) {
    await page.getByRole('checkbox', { name }).check();
  }
  await button(page, 'Save').click();
  await expect(page.getByText('22:00–24:00')).toHaveCount(7);

  const witness = await service.verified();
  async function alertedAt(time) {
    const { id } = await service.postRequest(requester, { startsAt: parisTime(2, time) });
    // The witness is always free, and is in the same slice of the round.
    await expect.poll(() => notificationKindsOf(witness, id)).toEqual(['new_nearby']);
    return (await notificationKindsOf(substitute, id)).length;
  }
  expect([await alertedAt('21:59'), await alertedAt('23:59'), await alertedAt('00:00')]).toEqual([0, 1, 0]);

  const available = page.getByRole('switch', { name: 'Available for covers' });
  await available.click();
  await expect(available).not.toBeChecked();
  await expect(available).toBeEnabled();
  expect(await alertedAt('23:00')).toBe(0);
});

test('a password is set, changed, and then signs in', async ({ service, openAs }) => {
  const person = await service.instructor();
  const page = await openAs(person);
  const signInWith = async (password) => {
    await openRow(page, 'Sign out');
    await page.getByRole('radio', { name: 'Password' }).click();
    await field(page, 'E-mail').fill(person.email);
    await field(page, 'Password').fill(password);
    await button(page, 'Sign in').click();
    await openTab(page, 'Settings');
  };

  await openTab(page, 'Settings');
  await openRow(page, 'Password');
  await field(page, 'New password').fill('password1234');
  await button(page, 'Save').click();
  await expect(shown(page, 'This password is too common')).toBeVisible();
  await field(page, 'New password').fill('first sample password');
  await button(page, 'Save').click();
  await button(page, 'Done').click();
  await signInWith('first sample password');

  await test.step('having forgotten it, with a mailed code', async () => {
    await openRow(page, 'Password');
    await field(page, 'New password').fill('second sample password');
    const code = await service.codeAfter(person.email, () => button(page, 'Save').click());
    await field(page, 'Six-digit code').fill(code);
    await button(page, 'Confirm').click();
    await button(page, 'Done').click();
  });
  await signInWith('second sample password');
  await expect(shown(page, person.email)).toBeVisible();
});

test('deleting an account leads to Welcome and reopens the class that it covered', async ({
  service,
  openAs,
}) => {
  const [requester, substitute] = [await service.verified(), await service.verified()];
  const { id } = await service.postRequest(requester);
  bodyOf(await substitute.post(`/requests/${id}/claim`));
  const watching = await openAs(requester);
  await openTab(watching, 'My requests');
  await expect(shown(watching, 'No open requests')).toBeVisible();

  const leaving = await openAs(substitute);
  await openTab(leaving, 'Settings');
  await openRow(leaving, 'Delete account');
  await button(leaving, 'Delete for good').click();

  await expect(button(leaving, 'Send me a code')).toBeVisible();
  expect(await leaving.evaluate(() => JSON.stringify(localStorage))).not.toContain(substitute.email);
  expect((await substitute.get('/me')).status).toBe(401);
  await expect(requestCard(watching, 'Sample studio')).toBeVisible();
});

test('an account is deleted from the first step of its setup', async ({ service, openAs }) => {
  const newcomer = await service.account();
  const page = await openAs(newcomer);
  await openRow(page, 'Delete account');
  await button(page, 'Delete for good').click();

  await expect(button(page, 'Send me a code')).toBeVisible();
  expect((await newcomer.get('/me')).status).toBe(401);
});
