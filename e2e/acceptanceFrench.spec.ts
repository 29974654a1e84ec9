import { test } from './support/community';
import { expect, signIn } from './support/fixtures';
import { button, requestCard, cover, field, openRow, openTab, postRequest, shown } from './support/journeys';
import { dayAhead } from './support/service';
import { stringsIn } from './support/strings';

const fr = stringsIn('fr');

const textsOf = (strings) =>
  typeof strings === 'string' ? [strings] : Object.values(strings).flatMap(textsOf);
const wordsOf = (text) =>
  text
    .replace(/{{\w+}}/g, ' ')
    .toLowerCase()
    .match(/\p{L}{3,}/gu) ?? [];

const TYPED_BY_THE_SAMPLES = 'Sample Tester issuer example org';
const SOURCE_NAMES = /data\.gouv\.fr|Base Adresse Nationale/g;
const allowed = new Set([...textsOf(fr), TYPED_BY_THE_SAMPLES].flatMap(wordsOf));
const ENGLISH_DATES =
  'Mon Tue Wed Thu Fri Sun January February March April May June July August Feb Apr Jun Jul Aug';
const englishOnly = new Set(
  [...textsOf(stringsIn('en')), ENGLISH_DATES].flatMap(wordsOf).filter((word) => !allowed.has(word)),
);
const RAW_KEY = new RegExp(`\\b(${Object.keys(fr).join('|')})\\.[a-zA-Z_]+|{{|}}`);

/** Waits for `landmark`, then checks all that a screen reader would say, labels included. */
async function expectFrench(page, landmark) {
  await expect(shown(page, landmark)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const spoken = (await page.locator('body').ariaSnapshot()).replace(/^\s*- '?\/?\w+|\[[\w=]+\]/gm, '');
  expect(spoken, `raw key near "${landmark}"`).not.toMatch(RAW_KEY);
  expect(
    wordsOf(spoken.replace(SOURCE_NAMES, '')).filter((word) => englishOnly.has(word)),
    `English near "${landmark}"`,
  ).toEqual([]);
}

async function switchToFrench(page) {
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(page.locator('body > [aria-live]'), 'the last announcement, in English').toBeEmpty();
}

const goBack = (page) => button(page, fr.common.back).click();
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('11. in French, every screen is in French', async ({ applicant, member, openAs, reviewer, service }) => {
  test.slow();
  const [a, b] = [await member('A'), await member('B')];
  await postRequest(a, 'Salle Une', { day: dayAhead(3) });
  await postRequest(a, 'Salle Deux');
  await postRequest(b, 'Salle Trois', { day: dayAhead(4) });
  await openTab(b, 'Browse');
  await cover(b, 'Salle Une');
  await button(b, 'Back').click();
  await expect(expectFrench(b, 'Salle Deux'), 'the check notices English').rejects.toThrow('English near');
  await switchToFrench(b);

  await test.step('Settings and what it leads to', async () => {
    await expectFrench(b, fr.settings.alertsHint);
    for (const [row, landmark] of [
      [fr.profile.editTitle, fr.profile.baseHint],
      [fr.availability.title, fr.availability.slotsHint],
      [fr.password.title, fr.password.next],
      [fr.settings.credits.title, fr.settings.credits.intro],
    ]) {
      await openRow(b, row);
      await expectFrench(b, landmark);
      await goBack(b);
    }
    await openRow(b, fr.certifications.title);
    await expectFrench(b, fr.certifications.status.approved);
    await button(b, fr.certifications.add).click();
    await button(b, fr.certifications.form.submit).click();
    await expectFrench(b, fr.fields.required);
    await goBack(b);
    await goBack(b);
    await openRow(b, fr.settings.deletion.action);
    await expectFrench(b, fr.settings.deletion.message);
    await button(b, fr.common.cancel).click();
  });

  await test.step('Browse, a class and the notifications', async () => {
    await openTab(b, fr.tabs.Browse);
    await expectFrench(b, fr.request.brief.own);
    await openRow(b, fr.browse.filters.title);
    await expectFrench(b, fr.browse.filters.show);
    await button(b, fr.browse.filters.show).click();
    await requestCard(b, 'Salle Deux').click();
    await expectFrench(b, fr.request.postedBy);
    await goBack(b);
    await openRow(b, fr.common.bell);
    await expectFrench(b, fr.notificationText.titles.approved);
    await goBack(b);
  });

  await test.step("the form, and one's own classes", async () => {
    await openTab(b, fr.tabs.Post);
    await button(b, fr.post.submit).click();
    await expectFrench(b, fr.fields.required);
    await openTab(b, fr.tabs.MyRequests);
    await expectFrench(b, 'Salle Trois');
    for (const segment of ['covered', 'past', 'cancelled']) {
      await choose(b, fr.myRequests.segments[segment]);
      await expectFrench(b, fr.myRequests.noRequests[segment]);
    }
    await openTab(b, fr.tabs.MyCovers);
    await expectFrench(b, fr.request.withdraw.action);
    await requestCard(b, 'Salle Une').click();
    await expectFrench(b, fr.request.outcome.confirmed);
    await switchToFrench(a);
    await openTab(a, fr.tabs.MyRequests);
    await choose(a, fr.myRequests.segments.covered);
    await expectFrench(a, 'Sample B Tester');
  });

  await test.step('Welcome and Profile setup, on a French phone', async () => {
    const page = await openAs({ email: 'sample-c@example.org' }, { locale: 'fr-FR' });
    await expectFrench(page, fr.profile.baseHint);
    await button(page, fr.common.signOut).click();
    await expectFrench(page, fr.welcome.promise);
    await signIn(page, service, 'sample-c@example.org', 'fr');
    await field(page, fr.profile.firstName).fill('Sample C');
    await field(page, fr.profile.lastName).fill('Tester');
    await page.getByRole('checkbox', { name: 'Yoga' }).click();
    await field(page, fr.profile.base).fill('Lyon 3');
    await button(page, fr.profile.continue).click();
    await expectFrench(page, fr.certifications.form.intro);
    await button(page, fr.profile.later).click();
    await expectFrench(page, fr.browse.empty);
  });

  await test.step('the review queue and a document', async () => {
    await applicant('D');
    await button(reviewer, 'Back').click();
    await switchToFrench(reviewer);
    await openRow(reviewer, fr.review.title);
    await expectFrench(reviewer, 'Sample D');
    await openRow(reviewer, 'Sample D');
    await expectFrench(reviewer, fr.review.approve);
    await button(reviewer, fr.review.reject).click();
    await expectFrench(reviewer, fr.review.rejectTitle);
  });
});
