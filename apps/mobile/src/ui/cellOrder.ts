const SETTLED_MS = 100;

const indexes = new WeakMap<Element, number>();
const timers = new WeakMap<Element, ReturnType<typeof setTimeout>>();

/**
 * A list reuses its cells in any order, and a screen reader follows the page's. So once the list
 * is at rest, its cells are put back in the order that they are seen in.
 */
export function keepCellInOrder(cell: Element, index: number): void {
  const list = cell.parentElement;
  if (!list) return;
  indexes.set(cell, index);
  clearTimeout(timers.get(list));
  timers.set(
    list,
    setTimeout(() => sortCells(list), SETTLED_MS),
  );
}

function sortCells(list: Element): void {
  const cells = [...list.children].sort((a, b) => (indexes.get(a) ?? 0) - (indexes.get(b) ?? 0));
  if (cells.every((cell, at) => cell === list.children[at])) return;
  // Moving a cell would cost it a press or the focus, so the others move around that one.
  const inState = (selector: string) => cells.find((cell) => cell.matches(selector));
  const anchor = inState(':active') ?? inState(':focus-within') ?? cells[0];
  if (!anchor) return;
  const at = cells.indexOf(anchor);
  anchor.before(...cells.slice(0, at));
  anchor.after(...cells.slice(at + 1));
}
