import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, field, openTab, requestCard, shown, submitRequest } from './support/journeys';
import { expectLegible } from './support/legibility';
import { bodyOf, parisTime } from './support/service';

/** Lets the next post reach the server, and cuts the connection before its answer. */
const loseNextAnswer = (page: Page) =>
  page.route(
    (url) => url.pathname === '/requests' && url.search === '',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

const openRequestsOf = async (person) => bodyOf(await person.get('/me/requests')).items;

test('a post whose answer is lost is sent again, and makes one request', async ({ service, openAs }) => {
  const author = await service.verified();
  const page = await openAs(author);
  await loseNextAnswer(page);
  await submitRequest(page, 'Sample studio');
  await expect(shown(page, /may have been posted/)).toBeVisible();

  await button(page, 'Post the request').click();
  await expect(page).toHaveURL(/\/app\/requests/);
  expect(await openRequestsOf(author)).toHaveLength(1);

  await openTab(page, 'Post');
  await expect(field(page, 'Venue name')).toBeEmpty();
  await expect(field(page, 'Venue name')).toBeInViewport();
});

test('a post changed after a lost answer is not passed off as posted', async ({ service, openAs }) => {
  const author = await service.verified();
  const page = await openAs(author);
  await loseNextAnswer(page);
  await submitRequest(page, 'Sample studio');
  await expect(shown(page, /may have been posted/)).toBeVisible();
  const posted = await openRequestsOf(author);

  await field(page, 'Pay (€)').fill('99');
  await button(page, 'Post the request').click();
  await button(page, 'See the posted request').click();

  await expect(page).toHaveURL(`/app/class/${posted[0].id}`);
  expect(await openRequestsOf(author)).toEqual(posted);
});

test('the first error, the draft and the confirmation are each in view', async ({ service, openAs }) => {
  const author = await service.verified();
  for (let days = 2; days < 10; days++)
    await service.postRequest(author, { startsAt: parisTime(days, '18:00') });
  const page = await openAs(author, { viewport: { width: 320, height: 568 } });
  await openTab(page, 'Post');
  await field(page, 'Venue name').fill('Draft studio');
  await field(page, 'Venue address').fill('1 rue de Rivoli, 75004 Paris');
  await field(page, 'Pay (€)').fill('35');
  await page.reload();
  await expect(field(page, 'Venue name')).toHaveValue('Draft studio');

  await field(page, 'Notes (optional)').fill('Mats provided');
  await expect(page.getByRole('radio', { name: 'Yoga' })).not.toBeInViewport();
  await button(page, 'Post the request').click();
  await expect(page.getByRole('radio', { name: 'Yoga' })).toBeInViewport();
  await expect(page.getByRole('alert').first()).toBeInViewport();

  await openTab(page, 'My requests');
  await button(page, 'Edit').last().scrollIntoViewIfNeeded();
  await submitRequest(page, 'Draft studio');
  await expect(shown(page, 'Request posted')).toBeInViewport();
});

test('a claim shows in the open cancel dialog, and its banner leaves Back clear', async ({
  service,
  openAs,
}) => {
  const [author, substitute] = [await service.verified(), await service.verified()];
  const { id } = await service.postRequest(author);
  const page = await openAs(author);
  await expect(shown(page, 'Live')).toBeVisible();
  await requestCard(page, 'Sample studio').click();
  await button(page, 'Cancel request').click();
  bodyOf(await substitute.post(`/requests/${id}/claim`));

  const banner = await page.getByTestId('alert-banner').boundingBox();
  const back = await page.getByLabel('Back', { exact: true }).boundingBox();
  // Only the middle of the button, since the banner may still be sliding down.
  expect(banner.y).toBeGreaterThan(back.y + back.height / 2);
  await expect(page.getByRole('dialog')).toContainText('Sample has just taken this class');
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, 'Told of the cancellation')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Welcome and Post are legible in French at 320 points, ${colorScheme}`, async ({
    service,
    openAs,
  }) => {
    const viewport = { width: 320, height: 640 };
    const page = await openAs(await service.verified({ locale: 'fr' }), {
      locale: 'fr-FR',
      colorScheme,
      viewport,
    });
    await openTab(page, 'Publier');
    await field(page, 'Adresse de la salle').fill('st etienne');
    await expect(button(page, 'Saint-Étienne (42)')).toBeVisible();
    await expectLegible(page);

    await button(page, 'Publier la demande').click();
    await expect(page.getByRole('alert').first()).toBeVisible();
    await expectLegible(page);

    await page.evaluate(() => localStorage.clear());
    await page.reload();
    await page.getByRole('radio', { name: 'Mot de passe' }).click();
    await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
    await expectLegible(page);
  });
}
