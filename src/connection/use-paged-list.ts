import { useQueries, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Client } from '../music-assistant/client';
import type { Page, PageRange } from '../music-assistant/paging';
import {
  createRange,
  evictDistantPages,
  findListLength,
  getPageWindow,
  type PageRecord,
} from './page-window';
import type { Session } from './session';
import { useSession } from './session-context';

export interface PagedListOptions<Item> {
  /** A page's key is `[...queryKey, 'page', pageIndex]`. Invalidating this reloads the window. */
  queryKey: QueryKey;
  /** At least twice the number of rows that fit on screen. If it can change, `queryKey` must contain it. */
  pageSize: number;
  loadPage: (client: Client, range: PageRange) => Promise<Page<Item>>;
  /** Omit when unknown: the list then grows by a page at a time. A short page overrides it. */
  totalCount?: number;
  /** The row that the list opens at. */
  initialIndex?: number;
}

export interface PagedList<Item> {
  /** 0 until a page has loaded, unless `totalCount` is given. */
  rowCount: number;
  /** True when `rowCount` is the length of the whole list. */
  isRowCountFinal: boolean;
  /** Returns undefined while the row's page is not loaded, and null for a malformed element. */
  getItem: (index: number) => Item | null | undefined;
  /** Changes when `getItem` does. Pass it as the list's `extraData`. */
  pages: PageRecord<Item>;
  /** Moves the window. Call it from `onFirstVisibleItemChanged`, and before a jump. */
  setFirstVisibleIndex: (index: number) => void;
  /** True while no page of the window has data. */
  isPending: boolean;
  error: Error | null;
  refetch: () => Promise<void>;
}

function getPageQuery<Item>(session: Session, options: PagedListOptions<Item>, pageIndex: number) {
  const { queryKey, pageSize, loadPage } = options;
  return {
    queryKey: [...queryKey, 'page', pageIndex],
    queryFn: async () =>
      loadPage(await session.waitForClient(), { offset: pageIndex * pageSize, limit: pageSize }),
  };
}

/** Loads the first page unless the cache has it, however old. A failure is left to the list to report. */
export async function prefetchFirstPage<Item>(session: Session, options: PagedListOptions<Item>) {
  await session.queryClient
    .query({ ...getPageQuery(session, options, 0), staleTime: 'static' })
    .catch(() => undefined);
}

/**
 * A sparse list of any length. Only the one or two pages around the first visible row are
 * requested, so any position loads in one round trip. The window belongs to the calling component:
 * give that component a new `key` when `queryKey` names another list.
 */
export function usePagedList<Item>(options: PagedListOptions<Item>): PagedList<Item> {
  const { queryKey, pageSize, totalCount, initialIndex = 0 } = options;
  const session = useSession();
  const initialWindow = getPageWindow(initialIndex, pageSize);
  const [firstPageIndex, setFirstPageIndex] = useState(initialWindow.firstPageIndex);
  const [lastPageIndex, setLastPageIndex] = useState(initialWindow.lastPageIndex);
  const [farthestPageIndex, setFarthestPageIndex] = useState(initialWindow.lastPageIndex);

  // The neighbors of the window are observed but not requested, so their cached rows stay drawn.
  const pageIndexes = createRange(Math.max(0, firstPageIndex - 1), lastPageIndex + 2);
  const isRequested = (pageIndex: number) =>
    pageIndex >= firstPageIndex &&
    pageIndex <= lastPageIndex &&
    (pageIndex === firstPageIndex || pageIndex * pageSize < (totalCount ?? Infinity));

  const { pages, listLength, isPending, error } = useQueries({
    queries: pageIndexes.map((pageIndex) => ({
      ...getPageQuery(session, options, pageIndex),
      enabled: isRequested(pageIndex),
    })),
    combine(results) {
      const requestedResults = results.filter((result) => result.isEnabled);
      const entries = pageIndexes.map(
        (pageIndex, resultIndex) => [pageIndex, results[resultIndex]?.data] as const,
      );
      const requestedEntries = entries.filter(([pageIndex]) => isRequested(pageIndex));
      return {
        pages: Object.fromEntries(entries),
        // A neighbor is not reloaded, so the list may have outgrown it.
        listLength: findListLength(Object.fromEntries(requestedEntries), pageSize),
        isPending: requestedResults.every((result) => result.data === undefined),
        error: requestedResults.find((result) => result.error)?.error ?? null,
      };
    },
  });

  const evictPages = useEffectEvent((pageIndex: number) =>
    evictDistantPages(session.queryClient, [...queryKey, 'page'], pageIndex),
  );
  useEffect(() => evictPages(firstPageIndex), [firstPageIndex]);

  const finalRowCount = listLength ?? totalCount;
  const reachedRowCount =
    isPending && farthestPageIndex === 0 ? 0 : (farthestPageIndex + 1) * pageSize;

  return {
    rowCount: finalRowCount ?? reachedRowCount,
    isRowCountFinal: finalRowCount !== undefined,
    getItem: (index) => pages[Math.floor(index / pageSize)]?.items[index % pageSize],
    pages,
    setFirstVisibleIndex(index) {
      const pageWindow = getPageWindow(index, pageSize);
      setFirstPageIndex(pageWindow.firstPageIndex);
      setLastPageIndex(pageWindow.lastPageIndex);
      setFarthestPageIndex(Math.max(farthestPageIndex, pageWindow.lastPageIndex));
    },
    isPending,
    error,
    refetch: () => session.queryClient.invalidateQueries({ queryKey }),
  };
}

/** The `data` of a list whose rows call `getItem`. Its identity changes only with the arguments. */
export function useRowIndexes(startIndex: number, endIndex: number): number[] {
  'use memo';
  return createRange(startIndex, endIndex);
}
