import { cpSync, rmSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { scratchFolder, spawnServer } from '../../server/test/processes';
import { launchService, parisTime, type Service } from './service';
import { stringsIn } from './strings';

/** What ships, which also starts in half the time that the sources take. */
const BUILT_SERVER = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));

interface PhoneOptions extends Pick<
  BrowserContextOptions,
  'locale' | 'colorScheme' | 'viewport' | 'timezoneId' | 'userAgent'
> {
  path?: string;
  /** Runs before the app loads, to intercept its traffic or its clock. */
  prepare?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  /** Holds back a test that could run across midnight in Paris, when "tomorrow" would change under it. */
  withinOneDay: undefined;
  /** The empty database, which a test may fill before `service` opens it. */
  dataDir: string;
  /** A real server on an empty database. */
  service: Service;
  /** A phone of its own, signed in with a mailed code through the Welcome screen. */
  openAs: (person: { email: string }, options?: PhoneOptions) => Promise<Page>;
}

export async function signIn(page: Page, service: Pick<Service, 'codeAfter'>, email: string, locale = 'en') {
  const words = stringsIn(locale.startsWith('fr') ? 'fr' : 'en').welcome;
  await page.getByRole('textbox', { name: words.email }).fill(email);
  const code = await service.codeAfter(email, () =>
    page.getByRole('button', { name: words.sendCode }).click(),
  );
  const codeField = page.getByRole('textbox', { name: words.code });
  await codeField.fill(code);
  await page.getByRole('button', { name: words.signIn, exact: true }).click();
  await codeField.waitFor({ state: 'detached' });
}

export const test = base.extend<Fixtures, { emptyDataDir: string }>({
  // Creating a database takes longer than most tests, so each worker creates one and its tests copy it.
  emptyDataDir: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const folder = scratchFolder();
      await (await spawnServer({ DATA_DIR: folder }, BUILT_SERVER)).stop();
      await use(folder);
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  withinOneDay: [
    // eslint-disable-next-line no-empty-pattern -- as above
    async ({}, use, { timeout }) => {
      const untilMidnight = Date.parse(parisTime(1, '00:00')) - Date.now();
      if (untilMidnight < timeout) await setTimeout(untilMidnight + 1000);
      await use(undefined);
    },
    { auto: true, timeout: 0 },
  ],

  dataDir: async ({ emptyDataDir }, use) => {
    const folder = scratchFolder();
    cpSync(emptyDataDir, folder, { recursive: true });
    await use(folder);
    rmSync(folder, { recursive: true });
  },

  service: async ({ dataDir }, use) => {
    const service = await launchService({ DATA_DIR: dataDir }, BUILT_SERVER);
    await use(service);
    await service.stop('SIGKILL');
  },

  openAs: async ({ browser, service }, use) => {
    const pages: Page[] = [];
    const crashes: Error[] = [];
    await use(async ({ email }, { path = '/', prepare, ...device } = {}) => {
      const page = await (await browser.newContext({ baseURL: service.url, ...device })).newPage();
      pages.push(page);
      page.on('pageerror', (error) => crashes.push(error));
      await prepare?.(page);
      await page.goto(path);
      await signIn(page, service, email, device.locale);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
