export const bundledScreens = undefined;
