import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, requestCard, shown } from './support/journeys';
import { bodyOf, PARIS, parisTime, type Service } from './support/service';

const figure = (page: Page, text: string) =>
  expect(shown(page, /^class(es)? nearby$/).locator('..')).toHaveText(text);
const topOf = async (page: Page, venue: string) => (await requestCard(page, venue).boundingBox()).y;

/** "Gym 000" and on, five minutes apart from 08:00 in two days. */
async function postMany(service: Service, count: number, valuesOf?: (index: number) => object) {
  const author = await service.verified();
  const requests = [];
  for (let index = 0; index < count; index++) {
    const startsAt = new Date(Date.parse(parisTime(2, '08:00')) + index * 300_000).toISOString();
    requests.push(
      await service.postRequest(author, { venueName: gym(index), startsAt, ...valuesOf?.(index) }),
    );
  }
  return { author, requests };
}
const OFFLINE = 'Offline – may be outdated';
const gym = (index: number) => `Gym ${String(index).padStart(3, '0')}`;

const scrollTo = (page: Page, top: number) =>
  page.getByTestId('class-list').evaluate(async (list, offset) => {
    list.scrollTop = offset;
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, top);

test('the list stays still under a scrolled reader, and a pill leads to what is new', async ({
  service,
  openAs,
}) => {
  const { author, requests } = await postMany(service, 40);
  const page = await openAs(await service.instructor());
  await figure(page, '40classes nearby');
  await scrollTo(page, 2000);
  await expect(requestCard(page, gym(20))).toBeInViewport();
  const before = await topOf(page, gym(20));

  bodyOf(await author.post(`/requests/${requests[2].id}/cancel`));
  await service.postRequest(author, { venueName: 'Early gym', startsAt: parisTime(1, '09:00') });
  await service.postRequest(author, { venueName: 'Later gym', startsAt: parisTime(1, '10:00') });
  await expect(button(page, '2 new classes')).toBeVisible();
  await expect(page.locator('[aria-live=polite]').last()).toContainText(/new class/i);
  expect(await topOf(page, gym(20))).toBeCloseTo(before, 0);

  await button(page, '2 new classes').click();
  await expect(requestCard(page, 'Early gym')).toBeInViewport({ ratio: 1 });
  await expect(button(page, '2 new classes')).toBeHidden();
});

test('the keyboard meets the cards from top to bottom, after scrolling and live changes', async ({
  service,
  openAs,
}) => {
  const { author, requests } = await postMany(service, 30);
  const page = await openAs(await service.verified());
  await figure(page, '30classes nearby');
  await scrollTo(page, 2000);
  await scrollTo(page, 0);
  await requestCard(page, gym(0)).focus();

  await service.postRequest(author, { venueName: 'Early gym', startsAt: parisTime(1, '09:00') });
  await service.postRequest(author, { venueName: 'Middle gym', startsAt: parisTime(2, '08:02') });
  bodyOf(await author.post(`/requests/${requests[2].id}/cancel`));
  await expect(requestCard(page, gym(2))).toBeHidden();
  await expect(requestCard(page, gym(0))).toBeFocused();

  await page.keyboard.press('Shift+Tab');
  await expect(requestCard(page, 'Early gym')).toBeFocused();
  for (const venue of [
    gym(0),
    'Middle gym',
    gym(1),
    ...requests.slice(3).map(({ venueName }) => venueName),
  ]) {
    await requestCard(page, venue).waitFor();
    await page.keyboard.press('Tab');
    await expect(requestCard(page, venue)).toBeFocused();
  }
});

test('the card under a finger is the one that opens', async ({ service, openAs }) => {
  const { author } = await postMany(service, 2);
  const page = await openAs(await service.verified());
  await figure(page, '2classes nearby');
  await requestCard(page, gym(0)).hover();
  const before = await topOf(page, gym(0));
  await page.mouse.down();
  await service.postRequest(author, { venueName: 'Early gym', startsAt: parisTime(1, '09:00') });
  await expect(page.getByTestId('alert-banner')).toBeVisible();
  expect(await topOf(page, gym(0))).toBe(before);

  await page.mouse.up();
  await expect(page.getByRole('heading', { name: gym(0) })).toBeVisible();
});

test('paging reaches every class once, despite a failed page and a class posted beyond the first', async ({
  service,
  openAs,
}) => {
  const { author } = await postMany(service, 120);
  const page = await openAs(await service.instructor());
  await figure(page, '100+classes nearby');
  await service.postRequest(author, { venueName: 'Last gym', startsAt: parisTime(3, '09:00') });
  await page.route(/\/requests\?.*cursor=/, (route) => route.fulfill({ status: 500 }), { times: 1 });

  await expect(async () => {
    await scrollTo(page, 100_000);
    await expect(requestCard(page, 'Last gym')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await page.getByTestId('class-card').count()).toBeLessThan(40);
  await page.getByRole('tab', { name: 'Browse' }).click();
  await figure(page, '121classes nearby');
});

test('a change of filter shows the new list whole, from its top', async ({ service, openAs }) => {
  await postMany(service, 60, (index) => ({
    lat: PARIS.lat + (index % 3 === 1 ? 0.2 : 0),
    discipline: index % 6 === 2 ? 'aqua' : 'yoga',
  }));
  const page = await openAs(await service.instructor());
  await figure(page, '40classes nearby');

  for (const [role, name, count] of [
    ['radio', '30 km', 60],
    ['checkbox', 'Yoga', 50],
    ['radio', '15 km', 30],
    ['checkbox', 'Yoga', 40],
  ] as const) {
    await scrollTo(page, 2000);
    await button(page, 'Filters').click();
    await page.getByRole(role, { name }).click();
    await button(page, 'Show classes').click();

    await figure(page, `${count}classes nearby`);
    await expect(shown(page, new RegExp(`^${count} classes$`))).toBeInViewport();
    await expect(page.getByTestId('class-list')).toHaveJSProperty('scrollTop', 0);
    await expect(page.getByRole('button', { name: /new class/ })).toBeHidden();
  }
});

test('the cards stay put through a cut, and all that was loaded outlasts a restart', async ({
  service,
  openAs,
}) => {
  await postMany(service, 120);
  const page = await openAs(await service.instructor());
  await figure(page, '100+classes nearby');
  await scrollTo(page, 2000);
  await expect(requestCard(page, gym(20))).toBeInViewport();
  const places = await requestCard(page, gym(20)).evaluateHandle((card) => {
    const tops = new Set();
    setInterval(() => tops.add(Math.round(card.getBoundingClientRect().top)), 10);
    return tops;
  });

  await page.context().setOffline(true);
  await expect(shown(page, OFFLINE)).toBeInViewport();
  await expect(shown(page, 'Only part of the list was loaded.')).toBeInViewport();
  const caughtUp = page.waitForResponse(/\/requests\?/);
  await page.context().setOffline(false);
  await caughtUp;
  await expect(shown(page, OFFLINE)).toBeHidden();
  expect(await places.evaluate((tops) => [...tops])).toHaveLength(1);

  await scrollTo(page, 100_000);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Gym 119'));
  await page.route(/\/requests\?/, (route) => route.abort());
  await page.reload();
  await expect(shown(page, OFFLINE)).toBeVisible();
  await figure(page, '120classes nearby');
});
