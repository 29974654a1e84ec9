export const forgetLink = () => window.history.replaceState(null, '', '/');
