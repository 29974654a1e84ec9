import * as screens from './deferredScreens';

/** A screen that the web fetches after its first one. A phone has them all from the start. */
export const deferred = <Name extends keyof typeof screens>(name: Name) => screens[name];
