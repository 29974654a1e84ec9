/** Marks a row's view, whose parent is the cell that holds it. */
export const ROW_ID_PREFIX = 'row-';

const lastRowOf = new WeakMap<Element, string>();

const topOf = (cell: HTMLElement) => Number.parseFloat(cell.style.top);
const precedes = (cell: Node, other: Node) =>
  Boolean(cell.compareDocumentPosition(other) & Node.DOCUMENT_POSITION_FOLLOWING);

/**
 * FlashList refills its cells where they stand. VoiceOver and TalkBack go by position on the screen, but
 * a browser's Tab key and screen reader follow the document, so there the cells are put back in order.
 * One that kept its row stays where it is if it can, since moving it would drop its focus.
 */
export function orderCells(scroller: HTMLElement) {
  const bottomUp = [...scroller.querySelectorAll(`[id^="${ROW_ID_PREFIX}"]`)]
    .flatMap(({ id, parentElement: cell }) => (cell ? { id, cell } : []))
    .sort((a, b) => topOf(b.cell) - topOf(a.cell));

  let below: HTMLElement | null = null;
  for (const { id, cell } of bottomUp) {
    const isInPlace = lastRowOf.get(cell) === id && (!below || precedes(cell, below));
    if (!isInPlace) cell.parentNode?.insertBefore(cell, below);
    lastRowOf.set(cell, id);
    below = cell;
  }
}
