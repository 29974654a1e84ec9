// A browser speaks only what changes inside a live region that was already on the page.
const region = document.body.appendChild(document.createElement('div'));
region.ariaLive = 'polite';
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export const announce = (message: string) => region.replaceChildren(message);
