import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on any breach of WCAG 2.2 AA that axe can find. It tries again, since a fade lowers contrast. */
export const expectAccessible = (page: Page) =>
  expect
    .poll(async () => {
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
        .analyze();
      return violations.map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }));
    })
    .toEqual([]);
