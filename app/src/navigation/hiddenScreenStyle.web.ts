// Takes a hidden screen out of the tab order, and unlike `display: none` keeps its scroll position.
export const HIDDEN_SCREEN_STYLE = { visibility: 'hidden' };
