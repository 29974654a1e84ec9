// What a person does on the screens, in English. Nothing here calls the API.
import { expect, type Page } from '@playwright/test';
import { dayAhead, SAMPLE_PDF } from './service';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
/** Text on the screen in front: those beneath it stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).and(page.locator(':not([aria-hidden="true"] *):visible')).first();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();
/** A row or a card, by any part of its text. */
export const openRow = (page: Page, name: string) => page.getByRole('button', { name }).click();
export const coverButton = (page: Page) => button(page, "I'll cover this class");
export const requestCard = (page: Page, venue: string) =>
  page.getByTestId('class-card').and(page.getByRole('button')).filter({ hasText: venue });

/** Fills in both steps of Profile setup, for a yoga instructor in the 11th arrondissement of Paris. */
export async function setUpProfile(page: Page, firstName: string) {
  await field(page, 'First name').fill(firstName);
  await field(page, 'Last name').fill('Tester');
  await page.getByRole('checkbox', { name: 'Yoga' }).click();
  await field(page, 'Home base address').fill('75011 Paris');
  await button(page, 'Continue').click();

  await field(page, 'Certification number').fill('SAMPLE-1');
  await field(page, 'Issuer').fill('Sample issuer');
  await field(page, 'Expiry date').fill(dayAhead(400));
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name: 'diploma.pdf', mimeType: 'application/pdf', buffer: SAMPLE_PDF });
  await expect(shown(page, 'diploma.pdf')).toBeVisible();
  await button(page, 'Submit for review').click();
  await expect(shown(page, 'Pending review')).toBeVisible();
}

export async function openReviewQueue(reviewer: Page) {
  await openTab(reviewer, 'Settings');
  await reviewer.getByRole('button', { name: 'Review queue' }).click();
}

/** From the review queue, and back to it. */
export async function approve(reviewer: Page, firstName: string) {
  const application = reviewer.getByRole('button', { name: firstName });
  await application.click();
  await button(reviewer, 'Approve').click();
  await expect(reviewer.getByRole('heading', { name: 'Review queue' })).toBeVisible();
  await expect(application).toBeHidden();
}

/** Submits an hour of yoga about 2 km from the base of `setUpProfile`, tomorrow at 18:00 unless told otherwise. */
export async function submitRequest(page: Page, venue: string, { day = dayAhead(1), time = '18:00' } = {}) {
  await openTab(page, 'Post');
  await field(page, 'Venue name').fill(venue);
  await field(page, 'Venue address').fill('1 rue de Rivoli, 75004 Paris');
  await page.getByRole('radio', { name: 'Yoga' }).click();
  await field(page, 'Date').fill(day);
  await field(page, 'Start time').fill(time);
  await field(page, 'Duration (min)').fill('60');
  await field(page, 'Pay (€)').fill('35,50');
  await button(page, 'Post the request').click();
}

export async function postRequest(...request: Parameters<typeof submitRequest>) {
  const [page, venue] = request;
  await submitRequest(...request);
  await expect(shown(page, 'Request posted')).toBeVisible();
  await expect(requestCard(page, venue)).toBeVisible();
}

/** From Browse, to the confirmed class. */
export async function cover(page: Page, venue: string) {
  await requestCard(page, venue).click();
  await coverButton(page).click();
  await expect(shown(page, "You're confirmed")).toBeVisible();
}
