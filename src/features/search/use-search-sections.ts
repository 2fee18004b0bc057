import { queryOptions, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Session } from '../../connection/session';
import { useSession } from '../../connection/session-context';
import { useProviders } from '../../connection/use-providers';
import type { MediaItem } from '../../music-assistant/media-item';
import type { Provider } from '../../music-assistant/providers';
import {
  searchAllProviders,
  searchLibrary,
  searchProvider,
  type SearchRequest,
} from '../../music-assistant/search';
import { t } from '../../text/translate';
import { isHitOfAccount, mergeAccountHits, rankHits } from './search-hits';

const LIBRARY_SOURCE_ID = 'library';
const CACHE_OPTIONS = { staleTime: 60_000, gcTime: 5 * 60_000 };
/** A merged search shares its limit between the library and every service. */
const MERGED_LIMIT_FACTOR = 2;

/** The hits of the library, or of one account of a service. */
export interface SearchSection {
  sourceId: string;
  title: string;
  accountLabel: string | null;
  hits: MediaItem[];
  isLoading: boolean;
  error: Error | null;
  retry: () => void;
}

function createLibraryQueryOptions(session: Session, request: SearchRequest) {
  return queryOptions({
    ...CACHE_OPTIONS,
    queryKey: ['search', request, LIBRARY_SOURCE_ID],
    queryFn: async () => searchLibrary(await session.waitForClient(), request),
  });
}

function createAccountQueryOptions(session: Session, request: SearchRequest, account: Provider) {
  return queryOptions({
    ...CACHE_OPTIONS,
    queryKey: ['search', request, account.instanceId],
    async queryFn({ signal }) {
      const client = await session.waitForClient();
      if (client.capabilities.canSearchOneProvider) {
        return searchProvider(client, request, account.instanceId, signal);
      }
      // The accounts share one request, because the query client joins equal keys.
      const mergedHits = await session.queryClient.query({
        ...CACHE_OPTIONS,
        queryKey: ['search', request, 'merged'],
        queryFn: () =>
          searchAllProviders(client, { ...request, limit: request.limit * MERGED_LIMIT_FACTOR }),
        retry: false,
      });
      return mergedHits.filter((hit) => isHitOfAccount(hit, account));
    },
  });
}

function getQueryState(query: UseQueryResult | undefined) {
  return {
    isLoading: !query || query.isPending || (query.isError && query.isFetching),
    error: query?.data === undefined ? (query?.error ?? null) : null,
    retry: () => void query?.refetch(),
  };
}

/**
 * One section for the library and one for each account. Each has its own request and fills in when
 * that is answered. With `onlySourceId`, no other account is searched and one section is returned.
 */
export function useSearchSections(request: SearchRequest, onlySourceId?: string): SearchSection[] {
  const session = useSession();
  const providers = useProviders();
  const isIncluded = (sourceId: string) => onlySourceId === undefined || sourceId === onlySourceId;
  const accounts = (providers.data ?? []).filter(
    (provider) => provider.canSearch && provider.isAvailable && isIncluded(provider.instanceId),
  );

  const libraryQuery = useQuery(createLibraryQueryOptions(session, request));
  const accountQueries = useQueries({
    queries: accounts.map((account) => createAccountQueryOptions(session, request, account)),
  });
  const libraryHits = libraryQuery.data ?? [];

  const librarySection: SearchSection = {
    sourceId: LIBRARY_SOURCE_ID,
    title: t('search.library'),
    accountLabel: null,
    hits: rankHits(libraryHits, request.query),
    ...getQueryState(libraryQuery),
  };
  const accountSections = accounts.map((account, index): SearchSection => {
    const query = accountQueries[index];
    return {
      sourceId: account.instanceId,
      title: account.serviceName,
      accountLabel: account.accountLabel,
      hits: rankHits(mergeAccountHits(account, query?.data ?? [], libraryHits), request.query),
      ...getQueryState(query),
    };
  });
  // Stands for every account until the list of accounts has loaded.
  const servicesSection: SearchSection = {
    sourceId: onlySourceId ?? 'services',
    title: t('search.services'),
    accountLabel: null,
    hits: [],
    ...getQueryState(providers),
  };

  return [librarySection, ...(providers.data ? accountSections : [servicesSection])].filter(
    ({ sourceId }) => isIncluded(sourceId),
  );
}

export function getSourceName({
  title,
  accountLabel,
}: Pick<SearchSection, 'title' | 'accountLabel'>) {
  return accountLabel === null ? title : `${title} ${accountLabel}`;
}
