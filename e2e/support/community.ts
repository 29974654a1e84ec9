import type { Page } from '@playwright/test';
import { test as base, expect } from './fixtures';
import { approve, openReviewQueue, setUpProfile, shown } from './journeys';
import { REVIEWER_EMAIL } from './service';

interface Community {
  /** A reviewer, looking at the queue. */
  reviewer: Page;
  /** Signs up "Sample <letter>", who ends on Browse with a certification pending. */
  applicant: (letter: string) => Promise<Page>;
  /** The same, then approved by the reviewer. */
  member: (letter: string) => Promise<Page>;
}

/** People who join an empty service through its screens alone. */
export const test = base.extend<Community>({
  reviewer: async ({ openAs }, use) => {
    const page = await openAs({ email: REVIEWER_EMAIL });
    await openReviewQueue(page);
    await use(page);
  },

  applicant: ({ openAs }, use) =>
    use(async (letter) => {
      const page = await openAs({ email: `sample-${letter.toLowerCase()}@example.org` });
      await setUpProfile(page, `Sample ${letter}`);
      return page;
    }),

  member: ({ applicant, reviewer }, use) =>
    use(async (letter) => {
      const page = await applicant(letter);
      await approve(reviewer, `Sample ${letter}`);
      await expect(shown(page, 'Pending review')).toBeHidden();
      return page;
    }),
});
