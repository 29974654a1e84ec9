import which from 'which';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by `CHROMIUM_PATH`, or else the first one on the path. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  BROWSER_NAMES.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);

export const PHONE_VIEWPORT = { width: 390, height: 844 };
