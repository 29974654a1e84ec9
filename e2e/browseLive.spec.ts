import type { Page, WebSocketRoute } from '@playwright/test';
import { HEARTBEAT_MS } from '@releve/core';
import { expect, test } from './support/fixtures';
import { button, classCard, field, shown } from './support/journeys';
import { bodyOf, dayAhead, PARIS, parisTime, type Service } from './support/service';

const OFFLINE = 'Offline – may be outdated';

const kmNorth = (km: number) => ({ lat: PARIS.lat + km / 111.195 });
const isListFetch = (url: URL) => url.pathname === '/requests';
const figure = (page: Page, text: string) =>
  expect(shown(page, /^class(es)? nearby$/).locator('..')).toHaveText(text);
const topOf = async (page: Page, venue: string) => (await classCard(page, venue).boundingBox()).y;

/** "Gym 000" and on, five minutes apart from 08:00 in two days. */
async function postMany(service: Service, count: number) {
  const author = await service.verified();
  const classes = [];
  for (let index = 0; index < count; index++) {
    const startsAt = new Date(Date.parse(parisTime(2, '08:00')) + index * 300_000).toISOString();
    classes.push(await service.postClass(author, { venueName: gym(index), startsAt }));
  }
  return { author, classes };
}
const gym = (index: number) => `Gym ${String(index).padStart(3, '0')}`;

const scrollTo = (page: Page, top: number) =>
  page.getByTestId('class-list').evaluate(async (list, offset) => {
    list.scrollTop = offset;
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, top);

test('a silently dead socket is replaced, and the list catches up with no gesture', async ({
  service,
  openAs,
}) => {
  const author = await service.verified();
  const first = await service.postClass(author, { venueName: 'First gym' });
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
  await service.postClass(author, { venueName: 'Second gym' });
  await expect(classCard(page, 'First gym')).toBeVisible();
  await page.clock.fastForward(2 * HEARTBEAT_MS);

  await expect(classCard(page, 'Second gym')).toBeVisible();
  await expect(classCard(page, 'First gym')).toBeHidden();
});

test('where sockets are blocked, the list loads and says that it is not live', async ({
  service,
  openAs,
}) => {
  await service.postClass(await service.instructor());
  const page = await openAs(await service.instructor(), {
    prepare: (phone) => phone.routeWebSocket(/realtime/, (socket) => socket.close()),
  });
  await expect(classCard(page, 'Sample studio')).toBeVisible();
  await expect(shown(page, 'Not live')).toBeVisible();
});

test('the stored list shows before any answer, and a lost connection comes back unaided', async ({
  service,
  openAs,
}) => {
  const author = await service.instructor();
  await service.postClass(author, { venueName: 'First gym' });
  const page = await openAs(await service.instructor());
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('First gym'));

  await page.route(isListFetch, () => {});
  await page.reload();
  await expect(classCard(page, 'First gym')).toBeVisible();
  await expect(shown(page, 'Updating')).toBeVisible();
  await expect(shown(page, 'taking too long')).toBeVisible({ timeout: 30_000 });
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await page.context().setOffline(true);
  await expect(shown(page, OFFLINE)).toBeVisible();
  await service.postClass(author, { venueName: 'Second gym' });
  await page.context().setOffline(false);
  await expect(shown(page, OFFLINE)).toBeHidden();
  await expect(classCard(page, 'Second gym')).toBeVisible();
});

test('filters survive a restart, govern live classes, and reset in one tap', async ({ service, openAs }) => {
  const author = await service.instructor();
  const post = (venueName: string, values = {}) =>
    service.postClass(author, { venueName, discipline: 'aqua', ...kmNorth(25), ...values });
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
  await expect(classCard(page, 'Live pool')).toBeVisible();
  await expect(page.getByTestId('class-card')).toHaveCount(2);
  await expect(classCard(page, 'Far pool')).toBeVisible();

  await button(page, 'Reset').click();
  await expect(page.getByTestId('class-card')).toHaveText([/Near yoga/]);
});

test("a phone in New York lists a class under its venue's day and clock", async ({ service, openAs }) => {
  await service.postClass(await service.instructor(), { startsAt: parisTime(2, '00:30') });
  const page = await openAs(await service.instructor(), { timezoneId: 'America/New_York' });
  await expect(classCard(page, 'Sample studio')).toContainText('00:30–01:30');
  await expect(
    page.getByRole('heading', { name: new RegExp(` ${Number(dayAhead(2).slice(8))} `) }),
  ).toBeVisible();

  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await button(page, 'Show classes').click();
  await expect(shown(page, 'No classes to cover nearby right now')).toBeVisible();
});

test('the list stays still under a scrolled reader, and a pill leads to what is new', async ({
  service,
  openAs,
}) => {
  const { author, classes } = await postMany(service, 40);
  const page = await openAs(await service.instructor());
  await figure(page, '40classes nearby');
  await scrollTo(page, 2000);
  await expect(classCard(page, gym(16))).toBeInViewport();
  const before = await topOf(page, gym(16));

  bodyOf(await author.post(`/requests/${classes[2].id}/cancel`));
  await service.postClass(author, { venueName: 'Early gym', startsAt: parisTime(1, '09:00') });
  await service.postClass(author, { venueName: 'Later gym', startsAt: parisTime(1, '10:00') });
  await expect(button(page, '2 new classes')).toBeVisible();
  await expect(page.locator('[aria-live=polite]').last()).toContainText(/new class/i);
  expect(await topOf(page, gym(16))).toBeCloseTo(before, 0);

  await button(page, '2 new classes').click();
  await expect(classCard(page, 'Early gym')).toBeInViewport({ ratio: 1 });
  await expect(button(page, '2 new classes')).toBeHidden();
});

test('the card under a finger is the one that opens', async ({ service, openAs }) => {
  const { author } = await postMany(service, 2);
  const page = await openAs(await service.verified());
  await figure(page, '2classes nearby');
  await classCard(page, gym(0)).hover();
  const before = await topOf(page, gym(0));
  await page.mouse.down();
  await service.postClass(author, { venueName: 'Early gym', startsAt: parisTime(1, '09:00') });
  await expect(page.getByTestId('alert-banner')).toBeVisible();
  expect(await topOf(page, gym(0))).toBe(before);

  await page.mouse.up();
  await expect(page.getByRole('heading', { name: gym(0) })).toBeVisible();
});

test('paging reaches every class once, with one posted beyond the first page', async ({
  service,
  openAs,
}) => {
  const { author } = await postMany(service, 120);
  const page = await openAs(await service.instructor());
  await figure(page, '100+classes nearby');
  await service.postClass(author, { venueName: 'Last gym', startsAt: parisTime(3, '09:00') });

  await expect(async () => {
    await scrollTo(page, 100_000);
    await expect(classCard(page, 'Last gym')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await page.getByTestId('class-card').count()).toBeLessThan(40);
  await page.getByRole('tab', { name: 'Browse' }).click();
  await figure(page, '121classes nearby');
});
