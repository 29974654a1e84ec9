import { requestPagePath } from '@releve/core';
import { expect, test } from './support/fixtures';
import { button, requestCard, shown } from './support/journeys';
import { expectLegible } from './support/legibility';
import { bodyOf, parisTime } from './support/service';
import { stringsIn } from './support/strings';

const PHONES = [
  { language: 'en', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { language: 'fr', colorScheme: 'light', viewport: { width: 320, height: 568 } },
] as const;

for (const { language, ...device } of PHONES) {
  const name = `${language}, ${device.colorScheme}, ${device.viewport.width} wide`;
  const { browse, request, common } = stringsIn(language);

  test(`Browse is legible in every state (${name})`, async ({ service, openAs }) => {
    const author = await service.verified();
    const person = await service.pending({ locale: language });
    const page = await openAs(person, { locale: language, ...device });
    await expect(shown(page, browse.empty)).toBeVisible();
    await expectLegible(page);

    await service.approve(person);
    await service.postRequest(person, {
      venueName: 'Own studio',
      startsAt: parisTime(1, '08:00'),
      discipline: 'body_pump',
    });
    for (const discipline of ['spinning', 'pilates', 'hiit', 'zumba', 'aqua', 'other', 'yoga']) {
      await service.postRequest(author, { discipline, city: 'Saint-Rémy-lès-Chevreuse', payCents: 49_950 });
    }
    await expect(requestCard(page, 'Own studio')).toBeVisible();
    await expectLegible(page);

    await button(page, browse.filters.title).click();
    await page.getByRole('radio', { name: browse.filters.chosenDays }).click();
    await page.getByRole('checkbox', { name: 'Yoga' }).click();
    await expectLegible(page);

    await button(page, browse.filters.show).click();
    await page.context().setOffline(true);
    await expect(shown(page, common.offline)).toBeVisible();
    await expectLegible(page);
  });

  test(`a class is legible in every state (${name})`, async ({ service, openAs }) => {
    const other = await service.verified({ phone: '06 12 34 56 78' });
    const person = await service.verified({ locale: language });
    const venueName = 'Centre sportif intercommunal Georges-Carpentier';
    const open = await service.postRequest(other, { venueName, notes: 'Tapis fournis.\nBadge à l’accueil.' });
    const overlapping = await service.postRequest(other, { venueName, startsAt: parisTime(2, '18:30') });
    const own = await service.postRequest(person, { startsAt: parisTime(3, '18:00') });
    bodyOf(await other.post(`/requests/${own.id}/claim`));
    const page = await openAs(person, { locale: language, ...device, path: requestPagePath(open.id) });

    async function expectState(text: string) {
      await expect(shown(page, text)).toBeVisible();
      await expectLegible(page);
    }

    await expectState(request.postedBy);
    await button(page, request.claim.action).click();
    await expectState(request.outcome.confirmed);
    await button(page, request.withdraw.action).click();
    await expectState(request.withdraw.confirm);

    await page.goto(requestPagePath(overlapping.id));
    await expectState(request.fix.seeOverlap);
    bodyOf(await other.post(`/requests/${overlapping.id}/cancel`));
    await expectState(request.outcome.cancelled);

    await page.goto(requestPagePath(own.id));
    await expectState(request.outcome.found);
  });
}

test('four whole cards fit above the tab bar, even on four different days', async ({ service, openAs }) => {
  const author = await service.verified();
  for (const days of [1, 2, 3, 4]) {
    const discipline = days === 1 ? 'aqua' : 'yoga';
    await service.postRequest(author, {
      venueName: `Studio ${days}`,
      title: 'Beginners',
      discipline,
      startsAt: parisTime(days, '18:00'),
    });
  }
  const page = await openAs(await service.verified());
  await expect(requestCard(page, 'Studio 1')).toContainText('Certification needed');
  await expect(async () => {
    const card = await requestCard(page, 'Studio 4').boundingBox();
    const tabBar = await page.getByRole('tablist').boundingBox();
    expect(card.y + card.height).toBeLessThanOrEqual(tabBar.y);
  }).toPass({ timeout: 20_000 });

  const onlyCoverable = page.getByRole('checkbox', { name: 'I can cover' });
  await onlyCoverable.press('Enter');
  await expect(page.getByTestId('class-card')).toHaveText([/Studio 2/, /Studio 3/, /Studio 4/]);
  await expect(onlyCoverable).toBeFocused();
});
