import type { MediaItem } from '../../music-assistant/media-item';
import type { Provider } from '../../music-assistant/providers';
import { foldText } from '../../text/fold-text';

/** 0 for the whole name, 1 for its start, 2 for the start of a word, 3 for any other hit. */
function getMatchRank(name: string, query: string): number {
  const forms = [name, name.replace(/^the /, '')];
  if (forms.includes(query)) return 0;
  if (forms.some((form) => form.startsWith(query))) return 1;
  return name.includes(` ${query}`) ? 2 : 3;
}

/** Puts the closest names first. Equally close hits alternate between types, in the server's order. */
export function rankHits(hits: MediaItem[], query: string): MediaItem[] {
  const foldedQuery = foldText(query);
  const groupSizes = new Map<string, number>();
  return hits
    .map((hit) => {
      const matchRank = getMatchRank(foldText(hit.name), foldedQuery);
      const groupKey = `${matchRank}:${hit.mediaType}`;
      const groupIndex = groupSizes.get(groupKey) ?? 0;
      groupSizes.set(groupKey, groupIndex + 1);
      return { hit, matchRank, groupIndex };
    })
    .sort(
      (first, second) => first.matchRank - second.matchRank || first.groupIndex - second.groupIndex,
    )
    .map(({ hit }) => hit);
}

/** A hit names its account in its mappings, or else in `provider` as an instance id or a domain. */
export function isHitOfAccount(hit: MediaItem, account: Provider): boolean {
  return hit.providerInstanceIds.length > 0
    ? hit.providerInstanceIds.includes(account.instanceId)
    : hit.provider === account.instanceId || hit.provider === account.domain;
}

/** The identity of a hit on one account, which its library version and its service version share. */
function getAccountKey(hit: MediaItem, account: Provider): string {
  const mapping = hit.providerMappings.find(({ instanceId }) => instanceId === account.instanceId);
  return `${hit.mediaType}:${mapping?.itemId ?? hit.itemId}`;
}

/** The account's own hits and the library hits that map to it, with each item once. */
export function mergeAccountHits(
  account: Provider,
  accountHits: MediaItem[],
  libraryHits: MediaItem[],
): MediaItem[] {
  const mappedHits = libraryHits.filter((hit) => isHitOfAccount(hit, account));
  // The server caches an account's hits, so only `libraryHits` has the current library playlists.
  const ownHits = accountHits.filter(
    (hit) => hit.provider !== 'library' || hit.mediaType !== 'playlist',
  );
  const seenKeys = new Set<string>();
  return [...ownHits, ...mappedHits].filter((hit) => {
    const keys = [hit.uri, getAccountKey(hit, account)];
    if (keys.some((key) => seenKeys.has(key))) return false;
    keys.forEach((key) => seenKeys.add(key));
    return true;
  });
}

/** The first `count` hits, preferring those whose URI no earlier section shows. */
export function selectPreview(hits: MediaItem[], shownUris: Set<string>, count: number) {
  const newHits = hits.filter(({ uri }) => !shownUris.has(uri));
  const repeatedHits = hits.filter(({ uri }) => shownUris.has(uri));
  return [...newHits, ...repeatedHits].slice(0, count);
}
