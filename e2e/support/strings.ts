import { require as requireTypeScript } from 'tsx/cjs/api';
import type * as Resources from '../../app/src/i18n/resources';

// Expo's tools want the app to be a CommonJS package, whose sources Playwright cannot import from a module.
export const { stringsIn }: typeof Resources = requireTypeScript(
  '../../app/src/i18n/resources',
  import.meta.url,
);
