import { formWith, plainPicture } from '../server/test/uploads';
import { expect, test } from './support/fixtures';
import { button, openRow, openTab, shown } from './support/journeys';
import { bodyOf, REVIEWER_EMAIL } from './support/service';

const DISCIPLINES = ['yoga', 'pilates', 'hiit', 'body_pump'];

/** How many times the screen is touched during `job`. */
async function tapsFor(page, job) {
  const counter = await page.evaluateHandle(() => {
    const counted = { taps: 0 };
    addEventListener('pointerdown', () => counted.taps++, true);
    return counted;
  });
  await job();
  return counter.evaluate(({ taps }) => taps);
}

test('three documents of four disciplines take 6 taps and 3 mails', async ({ service, openAs }) => {
  const reviewer = await openAs({ email: REVIEWER_EMAIL });
  const applicants = [];
  for (const lastName of ['A', 'B', 'C'])
    applicants.push(await service.pending({ lastName, disciplines: DISCIPLINES }));

  await test.step('the reviewer learns of them in the app and by mail', async () => {
    await expect(reviewer.getByRole('tab', { name: 'Settings' })).toContainText('3');
    await expect(button(reviewer, /Review queue.*3 to review/)).toBeVisible();
    const link = () => /\S+\/app\/review/.exec(service.mailsTo(REVIEWER_EMAIL).at(-1).text)?.[0];
    await expect.poll(link, { timeout: 60_000 }).toBeDefined();
    await reviewer.goto(new URL(link()).pathname);
    await expect(button(reviewer, /^Sample.*Sent (just now|\d+\smin ago)/)).toHaveCount(3);
  });

  const taps = await tapsFor(reviewer, async () => {
    for (const { profile } of applicants) {
      await openRow(reviewer, `Sample ${profile.lastName}`);
      await expect(reviewer.getByRole('checkbox', { checked: true })).toHaveCount(4);
      await button(reviewer, 'Approve').click();
    }
    await expect(shown(reviewer, 'Nothing to review')).toBeVisible();
  });
  expect(taps).toBe(6);
  for (const applicant of applicants) {
    expect(bodyOf(await applicant.get('/me/notifications')).items).toHaveLength(1);
    // The first mail is the sign-in code.
    await expect
      .poll(() => service.mailsTo(applicant.email).slice(1))
      .toMatchObject([{ subject: expect.stringMatching(/HIIT, Pilates, Yoga certification approved/) }]);
  }

  await test.step('the next applicant sees since when they wait, and the usual wait', async () => {
    const next = await openAs(await service.pending());
    await expect(
      shown(next, /Sent (just now|\d+\smin ago)\. Lately, reviews have taken about \d+\smin\./),
    ).toBeVisible();
  });
});

test('seeing, replacing or deleting a document, or removing a photo, takes two taps at most', async ({
  service,
  openAs,
}) => {
  const buffer = await plainPicture(600, 800).png().toBuffer();
  const person = await service.pending({ disciplines: DISCIPLINES });
  const { photoUrl } = bodyOf(await person.put('/me/photo', formWith(buffer))).profile;
  const page = await openAs(person);
  await openTab(page, 'Settings');
  await openRow(page, 'Certifications');

  const replace = await tapsFor(page, async () => {
    await button(page, 'Replace').click();
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a photo').click();
    await (await chooser).setFiles({ name: 'sample.png', mimeType: 'image/png', buffer });
    await expect(shown(page, 'Replace the document')).toBeHidden();
  });
  expect((await person.get(person.certifications[0].fileUrl)).status).toBe(404);
  expect(bodyOf(await person.get('/me')).certifications).toMatchObject(
    DISCIPLINES.map(() => ({ fileType: 'image' })),
  );

  const see = await tapsFor(page, () => button(page, 'See the document').click());
  await expect(page.getByRole('img', { name: 'Certification document' })).toHaveJSProperty(
    'naturalWidth',
    600,
  );
  await button(page, 'Back').click();

  const erase = await tapsFor(page, async () => {
    await button(page, 'Delete the document').click();
    await button(page, 'Yes, delete').click();
    await expect(shown(page, 'No certification yet')).toBeVisible();
  });

  await button(page, 'Back').click();
  await openRow(page, 'Edit profile');
  const removePhoto = await tapsFor(page, async () => {
    await button(page, 'Remove my photo').click();
    await button(page, 'Yes, remove').click();
    await expect(page.getByText('Remove my photo')).toBeHidden();
  });
  expect((await person.get(photoUrl)).status).toBe(404);

  expect({ see, replace, erase, removePhoto }).toEqual({ see: 1, replace: 2, erase: 2, removePhoto: 2 });
});
