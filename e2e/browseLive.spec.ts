import type { Locator, WebSocketRoute } from '@playwright/test';
import { HEARTBEAT_MS } from '@releve/core';
import { expect, test } from './support/fixtures';
import { button, requestCard, field, shown } from './support/journeys';
import { bodyOf, dayAhead, PARIS, parisTime } from './support/service';

const OFFLINE = 'Offline – may be outdated';

const kmNorth = (km: number) => ({ lat: PARIS.lat + km / 111.195 });
const isListFetch = (url: URL) => url.pathname === '/requests';

async function expectOneRow(left: Locator, right: Locator) {
  await expect(right).toBeInViewport({ ratio: 1 });
  expect((await right.boundingBox()).y).toBe((await left.boundingBox()).y);
}

test('a silently dead socket is replaced, and the list catches up with no gesture', async ({
  service,
  openAs,
}) => {
  const author = await service.verified();
  const first = await service.postRequest(author, { venueName: 'First gym' });
  const sockets: WebSocketRoute[] = [];
  const page = await openAs(await service.instructor(), {
    async prepare(phone) {
      await phone.clock.install();
      await phone.routeWebSocket(/realtime/, (socket) => void sockets.push(socket.connectToServer()));
    },
  });
  await expect(shown(page, /^Live$/)).toBeVisible();
  for (const socket of sockets) socket.onMessage(() => {});

  bodyOf(await (await service.verified()).post(`/requests/${first.id}/claim`));
  await service.postRequest(author, { venueName: 'Second gym' });
  await expect(requestCard(page, 'First gym')).toBeVisible();
  await page.clock.fastForward(2 * HEARTBEAT_MS);

  await expect(requestCard(page, 'Second gym')).toBeVisible();
  await expect(requestCard(page, 'First gym')).toBeHidden();
});

test('in a tunnel, where nothing is refused or answered, the list says that it is offline', async ({
  service,
  openAs,
}) => {
  await service.postRequest(await service.instructor());
  let inTunnel = false;
  const page = await openAs(await service.instructor(), {
    async prepare(phone) {
      await phone.clock.install();
      await phone.route('**', (route) => (inTunnel ? undefined : route.continue()));
      await phone.routeWebSocket(/realtime/, (socket) =>
        socket.connectToServer().onMessage((message) => inTunnel || socket.send(message)),
      );
    },
  });
  await expect(shown(page, /^Live$/)).toBeVisible();

  inTunnel = true;
  await page.clock.fastForward(2 * HEARTBEAT_MS);
  await expect(shown(page, OFFLINE)).toBeVisible();
  await expect(requestCard(page, 'Sample studio')).toBeVisible();

  inTunnel = false;
  await expect(shown(page, /^Live$/)).toBeVisible();
  await expect(shown(page, OFFLINE)).toBeHidden();
});

test('on a small phone, the filters stay in view and a double tap removes one', async ({
  service,
  openAs,
}) => {
  const person = await service.verified({ locale: 'fr' });
  const page = await openAs(person, { locale: 'fr', viewport: { width: 320, height: 568 } });
  const removable = page.getByRole('button', { name: /^Retirer/ });
  await button(page, 'Filtres').click();
  await page.getByRole('radio', { name: '100 km' }).click();
  await button(page, 'Voir les cours').click();
  await expectOneRow(removable, page.getByRole('checkbox', { name: 'Je peux prendre', exact: true }));
  await expect(button(page, 'Effacer')).toBeHidden();

  await button(page, 'Filtres').click();
  for (const name of ['Yoga', 'Zumba', 'Pilates']) await page.getByRole('checkbox', { name }).click();
  await page.getByRole('radio', { name: 'Choisir les dates' }).click();
  for (const label of ['Du', 'Au']) await expect(field(page, label)).toBeInViewport({ ratio: 1 });
  await button(page, 'Voir les cours').click();

  await expect(removable).toHaveCount(5);
  await expectOneRow(removable.last(), button(page, 'Effacer'));
  await removable.nth(1).dblclick({ delay: 50 });
  await expect(removable).toHaveCount(4);
});

test('where sockets are blocked, the list loads and says that it is not live', async ({
  service,
  openAs,
}) => {
  await service.postRequest(await service.instructor());
  const page = await openAs(await service.instructor(), {
    prepare: (phone) => phone.routeWebSocket(/realtime/, (socket) => socket.close()),
  });
  await expect(requestCard(page, 'Sample studio')).toBeVisible();
  await expect(shown(page, 'Not live')).toBeVisible();
});

test('the stored list shows before any answer, and a lost connection comes back unaided', async ({
  service,
  openAs,
}) => {
  const author = await service.instructor();
  await service.postRequest(author, { venueName: 'First gym' });
  const page = await openAs(await service.instructor());
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('First gym'));

  await page.route(isListFetch, () => {});
  await page.reload();
  await expect(requestCard(page, 'First gym')).toBeVisible();
  await expect(shown(page, 'Updating')).toBeVisible();
  await expect(shown(page, 'taking too long')).toBeVisible({ timeout: 30_000 });
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await page.context().setOffline(true);
  await expect(shown(page, OFFLINE)).toBeVisible();
  await service.postRequest(author, { venueName: 'Second gym' });
  await page.context().setOffline(false);
  await expect(shown(page, OFFLINE)).toBeHidden();
  await expect(requestCard(page, 'Second gym')).toBeVisible();
});

test('filters survive a restart, govern live classes, and reset in one tap', async ({ service, openAs }) => {
  const author = await service.instructor();
  const post = (venueName: string, values = {}) =>
    service.postRequest(author, { venueName, discipline: 'aqua', ...kmNorth(25), ...values });
  await post('Near yoga', { discipline: 'yoga', ...kmNorth(1) });
  await post('Far pool');
  const page = await openAs(await service.instructor());
  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: '30 km' }).click();
  await page.getByRole('checkbox', { name: 'Aqua' }).click();
  await page.getByRole('radio', { name: 'Choose days' }).click();
  await field(page, 'From').fill(dayAhead(2));
  await field(page, 'To').fill(dayAhead(3));
  await button(page, 'Show classes').click();

  await page.reload();
  await expect(shown(page, /^Live$/)).toBeVisible();
  await post('Too far', kmNorth(31));
  await post('Too late', { startsAt: parisTime(4, '00:00') });
  await post('Not aqua', { discipline: 'hiit' });
  await post('Live pool', { startsAt: parisTime(3, '23:59') });
  await expect(requestCard(page, 'Live pool')).toBeVisible();
  await expect(page.getByTestId('class-card')).toHaveCount(2);
  await expect(requestCard(page, 'Far pool')).toBeVisible();

  await button(page, 'Reset').click();
  await expect(page.getByTestId('class-card')).toHaveText([/Near yoga/]);
});

test("a phone in New York lists a class under its venue's day and clock", async ({ service, openAs }) => {
  await service.postRequest(await service.instructor(), { startsAt: parisTime(2, '00:30') });
  const page = await openAs(await service.instructor(), { timezoneId: 'America/New_York' });
  await expect(requestCard(page, 'Sample studio')).toContainText('00:30–01:30');
  await expect(
    page.getByRole('heading', { name: new RegExp(` ${Number(dayAhead(2).slice(8))} `) }),
  ).toBeVisible();

  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await button(page, 'Show classes').click();
  await expect(shown(page, 'No classes to cover nearby right now')).toBeVisible();
});
