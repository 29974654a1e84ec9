import type { systemBanners as phoneBanners } from './systemBanners';

const unsupported = () => Promise.resolve({ status: 'unsupported', canAskAgain: false } as const);
const nothing = () => Promise.resolve();

/** The web build shows its alerts inside the page. */
export const systemBanners: typeof phoneBanners = {
  permission: unsupported,
  prepare: nothing,
  ask: unsupported,
  show: nothing,
  onTap: () => () => undefined,
  dismissAll: nothing,
};
