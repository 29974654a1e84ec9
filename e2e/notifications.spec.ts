import { expect, test } from './support/fixtures';
import { shown } from './support/journeys';
import { bodyOf, parisTime } from './support/service';

test('notifications say which classes are gone, and read offline after a restart', async ({
  service,
  openAs,
}) => {
  const [reader, author] = [await service.verified(), await service.instructor()];
  const { id } = await service.postRequest(author, { venueName: 'First gym' });
  await service.postRequest(author, { venueName: 'Second gym', startsAt: parisTime(3, '09:30') });
  const page = await openAs(reader, { path: '/app/notifications' });
  const lines = page.getByTestId('notification').filter({ hasText: 'gym' });
  await expect(lines).toHaveText([/^Yoga · .*09:30Second gym · 0\skm · €35/, /^Yoga · .*18:00First gym/]);

  bodyOf(await author.post(`/requests/${id}/cancel`));
  await expect(lines.last()).toContainText('Cancelled');

  await page.waitForFunction(() => JSON.stringify(localStorage).includes('cancelled'));
  await page.routeWebSocket('**/realtime', (socket) => socket.close());
  await page.route(/\/(me|requests|health|auth)\b/, (route) => route.abort());
  await page.reload();
  await expect(shown(page, /^Offline/)).toBeVisible();
  await expect(lines).toHaveText([/Second gym/, /First gym.*Cancelled/]);
});

test('the link in an alert’s mail unsubscribes after a confirmation', async ({ service, page }) => {
  const reader = await service.verified();
  const startsAt = new Date(Date.now() + 3_600_000).toISOString();
  await service.postRequest(await service.instructor(), { startsAt });
  const alert = () => service.mailsTo(reader.email).find(({ headers }) => headers['List-Unsubscribe']);
  await expect.poll(alert).toBeDefined();

  await page.setContent(alert().html);
  await page.getByRole('link', { name: 'Stop e-mails about new classes' }).click();
  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await expect(page.getByRole('heading')).toHaveText('You are unsubscribed');
  expect(bodyOf(await reader.get('/me')).profile.alertEmails).toBe(false);
});
