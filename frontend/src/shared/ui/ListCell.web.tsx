import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const MARKER_PROPS: object = { dataSet: { listCell: true } };
const FIRST_CELL_SELECTOR = '[data-list-cell]:first-child';

function sortCells(container: HTMLElement): void {
  const cells = Array.from(container.children) as HTMLElement[];
  cells.sort((a, b) => a.offsetTop - b.offsetTop);
  if (cells.every((cell, index) => cell === container.children[index])) return;

  // Moving a node blurs it, so the other cells move around the focused one.
  const focusedIndex = cells.findIndex((cell) => cell.contains(document.activeElement));
  const anchorIndex = Math.max(focusedIndex, 0);
  cells[anchorIndex]?.before(...cells.slice(0, anchorIndex));
  cells[anchorIndex]?.after(...cells.slice(anchorIndex + 1));
}

/** Tab follows DOM order, which recycling makes different from the visual order of the cells. */
function sortListsOnTab({ key }: KeyboardEvent): void {
  if (key !== 'Tab') return;
  document.querySelectorAll(FIRST_CELL_SELECTOR).forEach(({ parentElement }) => {
    if (parentElement) sortCells(parentElement);
  });
}

document.addEventListener('keydown', sortListsOnTab, { capture: true });

export function ListCell(props: ViewProps): ReactNode {
  return <View {...props} {...MARKER_PROPS} />;
}
