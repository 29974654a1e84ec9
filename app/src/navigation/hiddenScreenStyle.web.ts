// Keeps the keyboard out of it, and unlike `display: none` keeps its scroll position.
export const HIDDEN_SCREEN_STYLE = { visibility: 'hidden' };
