import { getProviders } from '../../src/music-assistant/providers';
import {
  searchLibrary,
  searchProvider,
  type SearchRequest,
} from '../../src/music-assistant/search';
import { setUpContractTarget } from './contract-target';

const target = setUpContractTarget();

/** The server needs two searchable accounts that each have an album with "blue" in its name. */
const request: SearchRequest = { query: 'blue', mediaTypes: ['album'], limit: 25 };

async function searchEachAccount() {
  const accounts = (await getProviders(target.client)).filter((provider) => provider.canSearch);
  return Promise.all(
    accounts.map(async ({ instanceId }) => ({
      instanceId,
      hits: await searchProvider(target.client, request, instanceId),
    })),
  );
}

test('a library search returns only library items of the requested type', async () => {
  const hits = await searchLibrary(target.client, request);
  expect(new Set(hits.map((hit) => `${hit.provider} ${hit.mediaType}`))).toEqual(
    new Set(['library album']),
  );
});

test('the limit applies to each type', async () => {
  const mediaTypes = ['album', 'track'] as const;
  const hits = await searchLibrary(target.client, { ...request, mediaTypes, limit: 1 });
  expect(hits.map((hit) => hit.mediaType)).toEqual(mediaTypes);
});

test('two accounts can be searched separately', async () => {
  const results = await searchEachAccount();
  expect(results.filter(({ hits }) => hits.length > 0).length).toBeGreaterThanOrEqual(2);
});

test("every hit of an account maps to that account's instance", async () => {
  const foreignHits = (await searchEachAccount()).flatMap(({ instanceId, hits }) =>
    hits.filter((hit) => !hit.providerInstanceIds.includes(instanceId)),
  );
  expect(foreignHits).toEqual([]);
});
