// A browser speaks only what changes inside a live region that was already on the page.
const region = document.body.appendChild(document.createElement('div'));
region.ariaLive = 'polite';
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

/** Long enough to be spoken. Left there, it would be read again long after it stopped being true. */
const KEPT_MS = 5000;

export function announce(message: string) {
  const text = document.createTextNode(message);
  region.replaceChildren(text);
  setTimeout(() => text.remove(), KEPT_MS);
}
