import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Page } from '../music-assistant/paging';

const MAXIMUM_CACHED_PAGE_COUNT = 10;
/** The share of a page that is loaded above the first visible row. The rest is loaded below it. */
const LOOKBEHIND_FRACTION = 0.25;

/** Loaded pages by page index. */
export type PageRecord<Item> = Partial<Record<number, Page<Item>>>;

/** The integers from `start` up to, and excluding, `end`. */
export function createRange(start: number, end: number): number[] {
  return Array.from({ length: Math.max(0, end - start) }, (_, offset) => start + offset);
}

/** The one or two pages to load while the row at `rowIndex` is the first visible one. */
export function getPageWindow(rowIndex: number, pageSize: number) {
  const firstRowIndex = Math.max(0, rowIndex - Math.floor(pageSize * LOOKBEHIND_FRACTION));
  return {
    firstPageIndex: Math.floor(firstRowIndex / pageSize),
    lastPageIndex: Math.floor((firstRowIndex + pageSize - 1) / pageSize),
  };
}

/** The length of the list if one of `pages` ends it, else undefined. */
export function findListLength<Item>(pages: PageRecord<Item>, pageSize: number) {
  const lengths = Object.entries(pages).flatMap(([pageIndex, page]) =>
    page?.isLastPage ? Number(pageIndex) * pageSize + page.items.length : [],
  );
  return lengths.length > 0 ? Math.min(...lengths) : undefined;
}

/** Removes the unobserved pages that are farthest from `pageIndex`. Page 0 stays for the next launch. */
export function evictDistantPages(queryClient: QueryClient, pagesKey: QueryKey, pageIndex: number) {
  const cache = queryClient.getQueryCache();
  const getDistance = (queryKey: QueryKey) =>
    queryKey.at(-1) === 0 ? 0 : Math.abs(Number(queryKey.at(-1)) - pageIndex);
  const queries = cache.findAll({ queryKey: pagesKey });
  const retainedQueries = queries
    .filter((query) => query.state.data !== undefined)
    .sort((first, second) => getDistance(first.queryKey) - getDistance(second.queryKey))
    .slice(0, MAXIMUM_CACHED_PAGE_COUNT);

  for (const query of queries) {
    if (query.getObserversCount() === 0 && !retainedQueries.includes(query)) cache.remove(query);
  }
}
