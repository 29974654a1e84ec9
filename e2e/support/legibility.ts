import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const TOUCH_TARGET = 44;

async function seriousFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

const smallTargets = (page: Page) =>
  page
    .locator(
      '[role=button], [role=link], [role=radio], [role=checkbox], [role=tab], [role=slider], button, input',
    )
    .filter({ visible: true })
    .evaluateAll(
      (targets: HTMLElement[], least) =>
        targets
          .filter((target) => Math.min(target.offsetWidth, target.offsetHeight) < least)
          .map((target) => `small: ${target.ariaLabel ?? target.textContent}`),
      TOUCH_TARGET,
    );

/** Text that is clipped, shortened with an ellipsis, or runs past the side of the screen. */
const cutTexts = (page: Page) =>
  page
    .locator('[dir=auto]')
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .filter((text) => {
          const { left, right } = text.getBoundingClientRect();
          const isClipped =
            text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 4;
          return isClipped || left < 0 || right > innerWidth;
        })
        .map((text) => `cut: ${text.textContent}`),
    );

/** No serious fault for axe, no target too small for a thumb, no text cut off. It waits out animations. */
export async function expectLegible(page: Page) {
  const faults = async () => [
    ...(await seriousFaults(page)),
    ...(await smallTargets(page)),
    ...(await cutTexts(page)),
  ];
  await expect.poll(faults, { timeout: 30_000 }).toEqual([]);
}
