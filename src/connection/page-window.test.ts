import { QueryClient } from '@tanstack/react-query';
import * as fc from 'fast-check';
import * as v from 'valibot';
import { decodePage } from '../music-assistant/paging';
import { createRange, evictDistantPages, findListLength, getPageWindow } from './page-window';

const rowAndPageSize = [fc.nat(500_000), fc.integer({ min: 4, max: 500 })] as const;

test('the window is at most two pages', async () => {
  await fc.assert(
    fc.property(...rowAndPageSize, (rowIndex, pageSize) => {
      const { firstPageIndex, lastPageIndex } = getPageWindow(rowIndex, pageSize);
      expect([0, 1]).toContain(lastPageIndex - firstPageIndex);
    }),
  );
});

test('the window covers half a page from the first visible row', async () => {
  await fc.assert(
    fc.property(...rowAndPageSize, (rowIndex, pageSize) => {
      const { firstPageIndex, lastPageIndex } = getPageWindow(rowIndex, pageSize);
      expect(firstPageIndex * pageSize).toBeLessThanOrEqual(rowIndex);
      expect((lastPageIndex + 1) * pageSize).toBeGreaterThan(rowIndex + pageSize / 2);
    }),
  );
});

test('the earliest short page ends the list', () => {
  const pages = { 2: { items: ['a'], isLastPage: true }, 3: { items: [], isLastPage: true } };
  expect(findListLength(pages, 10)).toBe(21);
});

test('eviction keeps page 0 and the nearest pages', () => {
  const queryClient = new QueryClient();
  for (const pageIndex of createRange(0, 30)) queryClient.setQueryData(['page', pageIndex], {});
  evictDistantPages(queryClient, ['page'], 29);
  const pageIndexes = queryClient.getQueriesData({}).map(([queryKey]) => queryKey[1]);
  queryClient.clear();
  expect(pageIndexes).toEqual([0, ...createRange(21, 30)]);
});

test('a malformed element moves no other element of its page', async () => {
  await fc.assert(
    fc.property(fc.array(fc.jsonValue({ maxDepth: 1 })), (elements) => {
      const { items } = decodePage(v.string(), elements, { offset: 0, limit: 10 });
      expect(items).toEqual(elements.map((value) => (typeof value === 'string' ? value : null)));
    }),
  );
});
