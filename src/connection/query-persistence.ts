import type { Query, QueryClient } from '@tanstack/react-query';
import * as v from 'valibot';
import type { KeyValueStore } from '../platform/storage';
import { createBoundedStore } from '../storage/bounded-store';
import { createPrefixedStore } from '../storage/prefixed-store';

const MAXIMUM_QUERY_CHARACTERS = 4_000_000;
/** Later pages have their own limit, so that scrolling a long list evicts nothing else. */
const MAXIMUM_LATER_PAGE_CHARACTERS = 2_000_000;
/** The first key element of queries whose old result would be wrong or is private. */
const TRANSIENT_QUERY_NAMES: unknown[] = ['queueItems', 'search'];

const entrySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ data: v.unknown(), dataUpdatedAt: v.number() }),
);

const isTransient = ({ queryKey }: Query) => TRANSIENT_QUERY_NAMES.includes(queryKey[0]);
const isLaterPage = ({ queryKey }: Query) => queryKey.at(-2) === 'page' && queryKey.at(-1) !== 0;

/**
 * Stores each query's data, which must be plain JSON, and restores it synchronously when that query
 * is first used. A launch therefore decodes only what it draws. Returns a function that writes the
 * changes, which `onChange` announces.
 */
export function persistQueries(
  queryClient: QueryClient,
  storage: KeyValueStore,
  onChange: () => void,
): () => void {
  const openStore = (prefix: string, maximumLength: number) =>
    createBoundedStore(createPrefixedStore(storage, prefix), maximumLength);
  const queryStore = openStore('queries.', MAXIMUM_QUERY_CHARACTERS);
  const laterPageStore = openStore('pages.', MAXIMUM_LATER_PAGE_CHARACTERS);
  const getStore = (query: Query) => (isLaterPage(query) ? laterPageStore : queryStore);
  const changedQueries = new Set<Query>();

  function restoreQuery(query: Query) {
    const entry = v.safeParse(entrySchema, getStore(query).get(query.queryHash));
    if (entry.success) query.setState({ ...entry.output, status: 'success', isInvalidated: true });
  }

  queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (isTransient(query)) return;
    if (event.type === 'added') restoreQuery(query);
    if (event.type === 'removed') changedQueries.delete(query);
    if (event.type !== 'updated') return;
    // A reset query is written without data, which is not restored.
    const isReset = event.action.type === 'setState' && query.state.data === undefined;
    if (event.action.type === 'success' || isReset) {
      changedQueries.add(query);
      onChange();
    }
  });

  return () => {
    const queries = [...changedQueries];
    changedQueries.clear();
    for (const store of [queryStore, laterPageStore]) {
      const entries = queries
        .filter((query) => getStore(query) === store)
        .map(({ queryHash, state: { data, dataUpdatedAt } }) => {
          return [queryHash, JSON.stringify({ data, dataUpdatedAt })] as const;
        });
      if (entries.length > 0) store.setAll(new Map(entries));
    }
  };
}
