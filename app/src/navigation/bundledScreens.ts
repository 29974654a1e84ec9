import * as screens from './deferredScreens';

/** A phone has every screen from the start. */
export const bundledScreens: typeof screens | undefined = screens;
