import { createRange } from '../../connection/page-window';
import type { LetterOffset } from '../../music-assistant/library';
import { t } from '../../text/translate';

/** A shorter list is quicker to scroll than to index. */
const MINIMUM_LETTER_INDEX_COUNT = 50;
const MINIMUM_POSITION_INDEX_COUNT = 500;
const POSITION_ENTRY_COUNT = 25;

export interface IndexEntry {
  /** Drawn in the bar. */
  mark: string;
  /** Shown beside the finger and read by screen readers. */
  label: string;
  offset: number;
}

/** The server's letters or, for a long list without them, evenly spaced positions. */
export function createIndexEntries(letters: LetterOffset[], totalCount?: number): IndexEntry[] {
  const lastLetter = letters.at(-1);
  if (lastLetter) {
    if ((totalCount ?? lastLetter.offset) < MINIMUM_LETTER_INDEX_COUNT) return [];
    return letters.map(({ letter, offset }) => ({ mark: letter, label: letter, offset }));
  }
  if (totalCount === undefined || totalCount < MINIMUM_POSITION_INDEX_COUNT) return [];
  return createRange(0, POSITION_ENTRY_COUNT + 1).map((index) => ({
    mark: '·',
    label: t('library.percent', { percent: (100 * index) / POSITION_ENTRY_COUNT }),
    offset: Math.round(((totalCount - 1) * index) / POSITION_ENTRY_COUNT),
  }));
}
