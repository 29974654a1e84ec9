import { cpSync, rmSync } from 'node:fs';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { scratchFolder, spawnServer } from '../../server/test/processes';
import { launchService, type Service } from './service';
import { stringsIn } from './strings';

interface PhoneOptions extends Pick<
  BrowserContextOptions,
  'locale' | 'colorScheme' | 'viewport' | 'timezoneId' | 'userAgent'
> {
  path?: string;
  /** Runs before the app loads, to intercept its traffic or its clock. */
  prepare?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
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
      await (await spawnServer({ DATA_DIR: folder })).stop();
      await use(folder);
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  dataDir: async ({ emptyDataDir }, use) => {
    const folder = scratchFolder();
    cpSync(emptyDataDir, folder, { recursive: true });
    await use(folder);
    rmSync(folder, { recursive: true });
  },

  service: async ({ dataDir }, use) => {
    const service = await launchService({ DATA_DIR: dataDir });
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
