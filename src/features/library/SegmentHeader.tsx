import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { StyleSheet, View } from 'react-native';
import { useProviders } from '../../connection/use-providers';
import type { LibraryQuery } from '../../music-assistant/library';
import { useNavigator } from '../../navigation/navigator';
import { joinDetails } from '../../text/join-details';
import { t } from '../../text/translate';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { describeProvider } from '../media-items';
import { NewPlaylistRow } from '../playlists';
import { getSortOrderLabel, isFiltered } from './library-options';
import { RecentlyPlayed } from './RecentlyPlayed';

interface SegmentHeaderProps {
  query: LibraryQuery;
  /** The header's own requests wait for the first page. */
  hasLoaded: boolean;
  itemCount: number | undefined;
  tileSize: number;
}

function SortButton({ mediaType, sortOrder = 'name' }: LibraryQuery) {
  const navigator = useNavigator();
  const order = getSortOrderLabel(mediaType, sortOrder);
  return (
    <Touchable
      aria-label={t('library.sortedBy', { order })}
      onPress={() => navigator.openSheet({ name: 'librarySort', params: { mediaType } })}
      style={styles.sortButton}
    >
      <Text variant="label" color="textSecondary">
        {order}
      </Text>
      <Icon icon={ArrowDownUp} size={15} color="textSecondary" />
    </Touchable>
  );
}

export function SegmentHeader({ query, hasLoaded, itemCount, tileSize }: SegmentHeaderProps) {
  const { data: providers } = useProviders({ enabled: hasLoaded });
  const provider = providers?.find(({ instanceId }) => instanceId === query.providerInstanceId);
  const summary = joinDetails([
    itemCount && t(`library.counts.${query.mediaType}`, { count: itemCount }),
    query.isFavoritesOnly && t('library.favorites'),
    provider && describeProvider(provider),
  ]);
  const hasSummaryRow = summary !== '' || itemCount !== 0;

  return (
    <View style={styles.header}>
      {query.mediaType === 'album' && !isFiltered(query) && (
        <RecentlyPlayed canLoad={hasLoaded} tileSize={tileSize} />
      )}
      {hasSummaryRow && (
        <View style={styles.summaryRow}>
          <Text variant="label" color="textSecondary" numberOfLines={2} style={styles.summary}>
            {summary}
          </Text>
          {itemCount !== 0 && <SortButton {...query} />}
        </View>
      )}
      {query.mediaType === 'playlist' && <NewPlaylistRow />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen },
  summaryRow: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, marginLeft: 2 },
  sortButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
  },
});
