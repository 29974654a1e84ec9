import { requestPagePath } from '@releve/core';
import { expect, test } from './support/fixtures';
import { button, coverButton, field, openTab, requestCard, shown } from './support/journeys';
import { expectLegible } from './support/legibility';

/** Each 20 kB costs a tenth of a second on slow 4G. Run `npm run bench -- load` before raising this. */
const MAX_FIRST_LOAD_BYTES = 510_000;
const DEFERRED_SCREENS = /\/deferredScreens-/;

test('Welcome recovers from a lost script and needs few bytes, and the page names every script that it needs', async ({
  service,
  page,
}) => {
  await page.route(DEFERRED_SCREENS, (route) => route.abort());
  await page.route(/\/static\/app-/, (route) => route.abort(), { times: 1 });
  await page.goto(service.url);
  await page.evaluate('document.getAnimations().forEach((wait) => wait.finish())');
  await page.getByRole('link', { name: 'Try again' }).click();
  await expect(button(page, 'Send me a code')).toBeEnabled();
  await page.waitForLoadState('networkidle');

  const files = await page.evaluate<{ name: string; encodedBodySize: number }[]>(
    `performance.getEntriesByType('resource').map((file) => file.toJSON())`,
  );
  const paths = files.filter((file) => file.encodedBodySize > 0).map(({ name }) => new URL(name).pathname);
  expect(paths.filter((path) => path.endsWith('.woff2'))).toHaveLength(3);
  for (const script of paths.filter((path) => path.endsWith('.js')))
    expect(await page.content()).toContain(`"${script}"`);
  expect(files.reduce((bytes, file) => bytes + file.encodedBodySize, 0)).toBeLessThan(MAX_FIRST_LOAD_BYTES);
});

test('a linked class shows without the other screens, which survive a failed download and then a lost network', async ({
  service,
  openAs,
}) => {
  const { id } = await service.postRequest(await service.verified());
  const page = await openAs(await service.verified(), {
    path: requestPagePath(id),
    // As after an upgrade, which renames the file.
    prepare: (phone) => phone.route(DEFERRED_SCREENS, (route) => route.fulfill({ status: 404 })),
  });
  await expect(coverButton(page)).toBeEnabled();
  await button(page, 'Back').click();
  await expect(shown(page, 'This screen could not be loaded')).toBeVisible();
  await expect(button(page, 'Back')).toHaveCount(0);

  await page.context().setOffline(true);
  await button(page, 'Try again').click();
  await expect(shown(page, /The server cannot be reached/)).toBeVisible();
  await expectLegible(page);
  await page.context().setOffline(false);
  await page.unroute(DEFERRED_SCREENS);
  await button(page, 'Try again').click();
  await expect(requestCard(page, 'Sample studio')).toBeVisible();

  const download = page.waitForEvent('requestfinished', (request) => DEFERRED_SCREENS.test(request.url()));
  await page.goto(requestPagePath(id));
  await download;
  await expect(coverButton(page)).toBeEnabled();
  await page.context().setOffline(true);
  await button(page, 'Back').click();
  await openTab(page, 'Post');
  await expect(field(page, 'Venue name')).toBeVisible();
});
