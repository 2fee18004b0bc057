import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../../connection/session-context';
import { prefetchFirstPage } from '../../connection/use-paged-list';
import type { LibraryType } from '../../music-assistant/library';
import { useLibraryQuery } from './library-options';
import { getListOptions } from './library-queries';
import { usePageSize } from './segment-layout';

/** The first screen's artwork, counts and history load before this delay ends. */
const PREFETCH_DELAY_MS = 1000;

/** Loads a segment's first page once, so that its first visit opens with rows. Draws nothing. */
export function SegmentPrefetch({ mediaType }: { mediaType: LibraryType }) {
  const session = useSession();
  const listOptions = getListOptions(useLibraryQuery(mediaType), usePageSize(mediaType));
  const prefetchPage = useEffectEvent(() => void prefetchFirstPage(session, listOptions));

  useEffect(() => {
    const timer = setTimeout(() => prefetchPage(), PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return null;
}
