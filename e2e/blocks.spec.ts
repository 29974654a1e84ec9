import { expect, test } from './support/fixtures';
import { button, openRow, openTab, requestCard, shown } from './support/journeys';
import { expectLegible } from './support/legibility';

test("a block hides each one's classes from the other at once, until it is lifted", async ({
  service,
  openAs,
}) => {
  const [a, b] = [await service.verified(), await service.verified({ firstName: 'Sample B' })];
  await service.postRequest(a, { venueName: 'Studio A' });
  await service.postRequest(b, { venueName: 'Studio B' });
  const [blocker, blocked] = [await openAs(a), await openAs(b)];
  await expect(requestCard(blocked, 'Studio A')).toBeVisible();

  await requestCard(blocker, 'Studio B').click();
  await button(blocker, 'More actions').click();
  await openRow(blocker, 'Block Sample B');
  await button(blocker, 'Block').click();
  await expect(requestCard(blocker, 'Studio A')).toBeVisible();
  await expect(requestCard(blocker, 'Studio B')).toBeHidden();
  await expect(requestCard(blocked, 'Studio A')).toBeHidden();

  await openTab(blocker, 'Settings');
  await openRow(blocker, 'Blocked people');
  await expect(shown(blocker, 'Sample B')).toBeVisible();
  await expectLegible(blocker);
  await button(blocker, 'Unblock').click();
  await expect(shown(blocker, 'You have not blocked anyone')).toBeVisible();
  await expect(requestCard(blocked, 'Studio A')).toBeVisible();
  await button(blocker, 'Back').click();
  await openTab(blocker, 'Browse');
  await expect(requestCard(blocker, 'Studio B')).toBeVisible();
});
