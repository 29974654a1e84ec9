import { devices } from '@playwright/test';
import { requestPagePath } from '@releve/core';
import { expect, test } from './support/fixtures';
import { button, requestCard, coverButton, shown } from './support/journeys';
import { bodyOf } from './support/service';

const CONFIRMED = "You're confirmed";
const TAKEN = 'Already covered';

test.describe('when the network fails at the tap', () => {
  for (const { name, reachesServer, hasRival, told } of [
    { name: 'the winner learns of the win', reachesServer: true, hasRival: false, told: CONFIRMED },
    { name: 'the loser learns of the loss', reachesServer: true, hasRival: true, told: TAKEN },
    {
      name: 'a claim that never left is offered again',
      reachesServer: false,
      hasRival: false,
      told: 'did not get through',
    },
  ]) {
    test(name, async ({ service, openAs }) => {
      const { id } = await service.postRequest(await service.instructor());
      // With no socket, only the app's own asking can find out.
      const page = await openAs(await service.verified(), {
        prepare: (phone) => phone.routeWebSocket(/realtime/, (socket) => socket.close()),
      });
      await requestCard(page, 'Sample studio').click();
      await expect(shown(page, 'Posted by')).toBeVisible();

      let isCut = false;
      await page.route('**', async (route) => {
        if (route.request().url().includes('/claim')) {
          isCut = true;
          if (hasRival) bodyOf(await (await service.verified()).post(`/requests/${id}/claim`));
          if (reachesServer) await route.fetch();
        }
        await (isCut ? route.abort() : route.continue());
      });
      await coverButton(page).click();
      await expect(shown(page, 'No answer yet')).toBeVisible();
      await expect(shown(page, CONFIRMED)).toBeHidden();

      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await expect(shown(page, told)).toBeVisible();
      if (reachesServer) return;
      await coverButton(page).click();
      await expect(shown(page, CONFIRMED)).toBeVisible();
    });
  }
});

test('a double tap claims once, and the second half opens nothing', async ({ service, openAs }) => {
  const author = await service.instructor();
  await service.postRequest(author);
  const page = await openAs(await service.verified());
  await requestCard(page, 'Sample studio').click();
  await coverButton(page).dblclick({ delay: 60 });

  await expect(shown(page, CONFIRMED)).toBeVisible();
  expect(page.context().pages()).toHaveLength(1);
  expect(bodyOf(await author.get('/me/notifications')).items).toMatchObject([{ kind: 'covered' }]);
});

test('an open detail and the list follow a class that is covered, reopened and cancelled', async ({
  service,
  openAs,
}) => {
  const [author, rival] = [await service.instructor(), await service.verified()];
  const { id } = await service.postRequest(author);
  const page = await openAs(await service.verified());
  await requestCard(page, 'Sample studio').click();
  await expect(coverButton(page)).toBeEnabled();

  bodyOf(await rival.post(`/requests/${id}/claim`));
  await expect(shown(page, TAKEN)).toBeVisible();
  await button(page, 'Back to the list').click();
  await expect(shown(page, 'No classes to cover nearby right now')).toBeVisible();

  bodyOf(await rival.post(`/requests/${id}/withdraw`));
  await page.getByTestId('alert-banner').getByText('New class nearby').click();
  await expect(coverButton(page)).toBeEnabled();

  bodyOf(await author.post(`/requests/${id}/cancel`));
  await expect(shown(page, 'This class was cancelled')).toBeVisible();
});

test('a change of availability on another device enables the button', async ({ service, openAs }) => {
  await service.postRequest(await service.instructor());
  const person = await service.verified();
  bodyOf(await person.put('/me/availability', { available: false, slots: [] }));
  const page = await openAs(person);
  await expect(requestCard(page, 'Sample studio')).toContainText('You are unavailable');
  await requestCard(page, 'Sample studio').click();
  await expect(coverButton(page)).toBeDisabled();

  bodyOf(await person.put('/me/availability', { available: true, slots: [] }));
  await expect(coverButton(page)).toBeEnabled();
  await expect(shown(page, 'outside your weekly time slots')).toBeVisible();
});

for (const [phone, link] of [
  ['iPhone 15', 'maps://?daddr=48.86,2.35'],
  ['Pixel 7', 'geo:0,0?q=48.86,2.35'],
]) {
  test(`a mailed link opened on the ${phone} asks its maps app for directions`, async ({
    service,
    openAs,
  }) => {
    const { id } = await service.postRequest(await service.instructor(), { lat: 48.86, lng: 2.35 });
    const page = await openAs(await service.instructor(), {
      path: requestPagePath(id),
      userAgent: devices[phone].userAgent,
      prepare: (browser) => browser.addInitScript('window.open = (url) => (window.opened = url)'),
    });
    await page.getByRole('link', { name: 'Directions' }).click();

    await expect.poll(() => page.evaluate('window.opened')).toBe(link);
  });
}
