import sharp from 'sharp';
import { LIMITS } from '@releve/core';
import { expect, test } from './support/fixtures';
import { button, field, openReviewQueue, openRow, openTab, shown } from './support/journeys';
import { bodyOf, REVIEWER_EMAIL, SAMPLE_PDF } from './support/service';

const picture = async () => ({
  name: 'sample.png',
  mimeType: 'image/png',
  buffer: await sharp({ create: { width: 600, height: 800, channels: 3, background: 'teal' } })
    .png()
    .toBuffer(),
});
const pdfOf = (buffer) => ({ name: 'sample.pdf', mimeType: 'application/pdf', buffer });

async function choose(page, label, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(file);
}

const widthOf = (image) => image.evaluate((element) => element.naturalWidth);

test('a rejected certification is sent again and approved, each side following live', async ({
  service,
  openAs,
}) => {
  const applicant = await openAs(await service.pending({ lastName: 'Applicant' }));
  const reviewer = await openAs({ email: REVIEWER_EMAIL });
  await openReviewQueue(reviewer);
  await openRow(reviewer, 'Sample Applicant');
  const address = await reviewer.getByTitle('Certification document').getAttribute('src');
  const framed = await reviewer.evaluate(async (url) => (await fetch(url)).text(), address);
  expect(framed).toBe(SAMPLE_PDF.toString());

  await button(reviewer, 'Reject').click();
  await field(reviewer, 'Reason').fill('<b>Blurred</b> {{x}}');
  await button(reviewer, 'Yes, reject').click();
  await expect(shown(reviewer, 'Nothing to review')).toBeVisible();

  await expect(shown(applicant, 'Reason: <b>Blurred</b> {{x}}')).toBeVisible();
  await button(applicant, 'Send a new document').click();
  await expect(field(applicant, 'Certification number')).toHaveValue('SAMPLE-1');

  await choose(applicant, 'Choose a file', pdfOf(Buffer.alloc(LIMITS.fileBytes + 1)));
  await expect(shown(applicant, '15 MB at most')).toBeVisible();
  await choose(applicant, 'Choose a file', pdfOf(Buffer.from('<html>Not a PDF</html>')));
  await expect(shown(applicant, 'sample.pdf')).toBeVisible();
  await button(applicant, 'Submit for review').click();
  await expect(shown(applicant, 'This kind of file is not accepted')).toBeVisible();

  await choose(applicant, 'Choose a photo', await picture());
  await expect(shown(applicant, 'sample.png')).toBeVisible();
  await button(applicant, 'Submit for review').click();
  await expect(shown(applicant, 'Pending review')).toBeVisible();

  await openRow(reviewer, 'Sample Applicant');
  await expect.poll(() => widthOf(reviewer.getByRole('img', { name: 'Certification document' }))).toBe(600);
  await button(reviewer, 'Approve').click();
  await openTab(applicant, 'Settings');
  await expect(shown(applicant, /^Verified$/)).toBeVisible();
});

test('a photo that fails to upload loses nothing, and goes through on the next try', async ({
  service,
  openAs,
}) => {
  const person = await service.instructor();
  const page = await openAs(person);
  await openTab(page, 'Settings');
  await openRow(page, 'Edit profile');
  await field(page, 'Last name').fill('Renamed');
  await choose(page, 'Choose a photo', await picture());
  await expect(button(page, 'Remove this photo')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await page.route('**/me/photo', (route) => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await expect(shown(page, 'Your profile is saved, except')).toBeVisible();
  expect(bodyOf(await person.get('/me')).profile).toMatchObject({ lastName: 'Renamed', photoUrl: null });

  await button(page, 'Save').click();
  await expect(shown(page, 'Sample Renamed')).toBeVisible();
  await expect.poll(() => widthOf(page.getByTestId('photo').locator('img').first())).toBeGreaterThan(0);
});
