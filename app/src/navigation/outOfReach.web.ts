// Keeps the keyboard out of it, and unlike `display: none` keeps its scroll position.
export const OUT_OF_REACH = { visibility: 'hidden' };
