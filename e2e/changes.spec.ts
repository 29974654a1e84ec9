import { HOUR_MS } from '@releve/core';
import { test as base, expect } from './support/fixtures';
import { button, cover, coverButton, field, openRow, openTab, requestCard, shown } from './support/journeys';
import { expectLegible } from './support/legibility';
import { bodyOf } from './support/service';

const VENUE = 'Sample studio';

const test = base.extend<{ requester; substitute }>({
  requester: async ({ service }, use) =>
    use(await service.verified({ firstName: 'Sample A', phone: '0612345678' })),
  substitute: async ({ service }, use) =>
    use(await service.verified({ firstName: 'Sample B', lastName: 'Tester' })),
});

test('the pay is raised, then the club moves the class, and the substitute takes it again', async ({
  service,
  openAs,
  requester,
  substitute,
}) => {
  await service.postRequest(requester);
  const [a, b] = [await openAs(requester, { path: '/app/requests' }), await openAs(substitute)];
  await requestCard(a, VENUE).click();
  await button(a, 'Raise the pay').click();
  await button(a, 'Save').click();
  await expect(requestCard(b, VENUE)).toContainText('€40');
  await cover(b, VENUE);

  await expect(button(a, 'Tell the club')).toBeVisible();
  await button(a, 'Edit').click();
  await field(a, 'Start time').fill('18:30');
  await button(a, 'Save the changes').click();
  await expect(shown(a, 'Sample B Tester will no longer cover this class')).toBeVisible();
  await button(a, 'Save and reopen').click();
  await expect(shown(a, 'Not covered yet')).toBeVisible();

  await coverButton(b).click();
  await expect(b.getByRole('dialog')).toContainText(/18:30–19:30\s*instead of .*18:00–19:00/);
  await button(b, 'Cover it on these terms').click();
  await expect(shown(b, "You're confirmed")).toBeVisible();
});

test('a substitute who falls ill five hours before asks, and the requester reopens the class', async ({
  service,
  openAs,
  requester,
  substitute,
}) => {
  const { id } = await service.postRequest(requester, { startsAt: new Date(Date.now() + 5 * HOUR_MS) });
  bodyOf(await substitute.post(`/requests/${id}/claim`));
  const b = await openAs(substitute, { path: '/app/covers' });
  await button(b, 'Ask to be released').click();
  await button(b, 'Yes, ask').click();
  await expect(requestCard(b, VENUE)).toContainText('Release asked');

  const a = await openAs(requester, { path: '/app/notifications' });
  await openRow(a, 'Your substitute asks to be released');
  await expect(shown(a, 'Sample B asks to be released')).toBeVisible();
  await expectLegible(a);
  await button(a, 'Agree and reopen').click();
  await button(a, 'Yes, reopen it').click();

  await expect(button(a, 'Raise the pay')).toBeVisible();
  await expect(shown(b, 'No upcoming covers')).toBeVisible();
});

test('the door code is shown to the substitute only once they are confirmed', async ({
  service,
  openAs,
  requester,
  substitute,
}) => {
  await service.postRequest(requester, { privateNotes: 'Door code to come' });
  const a = await openAs(requester, { path: '/app/requests' });
  await button(a, 'Edit').click();
  await a.getByRole('textbox', { name: 'Private notes' }).fill('Door 4821');
  await button(a, 'Save the changes').click();
  await expect(requestCard(a, VENUE)).toBeVisible();

  const b = await openAs(substitute);
  await requestCard(b, VENUE).click();
  await expect(shown(b, 'Posted by')).toBeVisible();
  await expect(shown(b, 'Door 4821')).toBeHidden();
  await coverButton(b).click();
  await expect(shown(b, 'Door 4821')).toBeInViewport({ ratio: 1 });
});

test('a class is shared with a group chat, and its substitute with the club', async ({
  service,
  openAs,
  requester,
  substitute,
}) => {
  await service.postRequest(requester);
  const a = await openAs(requester, { path: '/app/requests' });
  await a.evaluate('void (navigator.share = async ({ text }) => { window.sharedText = text; })');
  await requestCard(a, VENUE).click();
  await button(a, 'Share').click();
  const [line, link] = String(await (await a.waitForFunction('window.sharedText')).jsonValue()).split('\n');
  expect(line).toMatch(/^Cover needed: Yoga · Sample studio · .*€35$/);

  await coverButton(await openAs(substitute, { path: link })).click();
  await a.evaluate('navigator.share = undefined');
  await button(a, 'Tell the club').click();
  await expect(shown(a, /^Sample B Tester will cover my class: Yoga · Sample studio/)).toBeVisible();
});

test('covers and requests that were never opened are there offline, after a restart', async ({
  service,
  openAs,
  requester,
  substitute,
}) => {
  const { id } = await service.postRequest(requester, { privateNotes: 'Door 4821' });
  bodyOf(await substitute.post(`/requests/${id}/claim`));
  await service.postRequest(substitute, { venueName: 'Own club', privateNotes: 'Own door' });
  const page = await openAs(substitute);
  await page.waitForFunction(() =>
    ['Door 4821', 'Own door'].every((text) => JSON.stringify(localStorage).includes(text)),
  );

  // A phone holds the app's own files, so only its calls and its socket are cut.
  await page.route('**', (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.continue(),
  );
  await page.routeWebSocket(/realtime/, (socket) => socket.close());
  await page.reload();

  await openTab(page, 'My requests');
  await expect(requestCard(page, 'Own club')).toBeVisible();
  await expect(shown(page, 'Offline – may be outdated')).toBeVisible();
  await openTab(page, 'My covers');
  await requestCard(page, VENUE).click();
  for (const text of [
    '1 rue de Rivoli',
    'Door 4821',
    '+33 6 12 34 56 78',
    requester.email,
    'Offline – may be outdated',
  ])
    await expect(shown(page, text)).toBeVisible();
});
