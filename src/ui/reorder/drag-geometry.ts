/** The distance from the top or bottom of the list within which a dragged row scrolls it. */
const AUTO_SCROLL_ZONE = 72;
const MAXIMUM_SCROLL_STEP = 16;

export interface Move {
  fromIndex: number;
  toIndex: number;
}

/** The number of rows (-1, 0 or 1) by which `move` displaces another row at `index`. */
export function getRowShift(index: number, { fromIndex, toIndex }: Move): number {
  if (index > fromIndex && index <= toIndex) return -1;
  if (index < fromIndex && index >= toIndex) return 1;
  return 0;
}

/** The scroll distance for one frame. It grows as the row's center nears an end of the list. */
export function getAutoScrollStep(rowCenter: number, listHeight: number): number {
  const topOverlap = Math.max(0, AUTO_SCROLL_ZONE - rowCenter);
  const bottomOverlap = Math.max(0, rowCenter - (listHeight - AUTO_SCROLL_ZONE));
  const intensity = (bottomOverlap - topOverlap) / AUTO_SCROLL_ZONE;
  return Math.round(Math.max(-1, Math.min(1, intensity)) * MAXIMUM_SCROLL_STEP);
}
