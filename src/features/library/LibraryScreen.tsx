import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useEffect, useState } from 'react';
import { TabView } from 'react-native-tab-view';
import { useSession } from '../../connection/session-context';
import { LIBRARY_TYPES, type LibraryType } from '../../music-assistant/library';
import { Layer } from '../../navigation/Layer';
import { useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { ChipGroup } from '../../ui/ChipGroup';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { useViewport } from '../../ui/viewport';
import { followCatalogUpdates } from './catalog-updates';
import { isFiltered, useLibraryFilter } from './library-options';
import { useLibraryCount } from './library-queries';
import { LibrarySegment } from './LibrarySegment';
import { SegmentPrefetch } from './SegmentPrefetch';

/** Radio, Podcasts and Audiobooks appear when the server has any. */
function useSegmentTypes(canLoadCounts: boolean): LibraryType[] {
  const isPresent: Partial<Record<LibraryType, boolean>> = {
    radio: Boolean(useLibraryCount({ mediaType: 'radio' }, canLoadCounts)),
    podcast: Boolean(useLibraryCount({ mediaType: 'podcast' }, canLoadCounts)),
    audiobook: Boolean(useLibraryCount({ mediaType: 'audiobook' }, canLoadCounts)),
  };
  return LIBRARY_TYPES.filter((mediaType) => isPresent[mediaType] ?? true);
}

function LibraryActions() {
  const navigator = useNavigator();
  const hasFilter = isFiltered(useLibraryFilter());
  return (
    <>
      <IconButton
        icon={FolderOpen}
        label={t('library.browse')}
        background="surfaceRaised"
        onPress={() => navigator.pushScreen({ name: 'browse', params: {} })}
      />
      <IconButton
        icon={ListFilter}
        label={hasFilter ? t('library.filterActive') : t('library.filter')}
        color={hasFilter ? 'onAccent' : 'textPrimary'}
        background={hasFilter ? 'accent' : 'surfaceRaised'}
        onPress={() => navigator.openSheet({ name: 'libraryFilter', params: {} })}
      />
    </>
  );
}

export function LibraryScreen() {
  const session = useSession();
  const { width } = useViewport();
  const [hasLoadedSegment, setHasLoadedSegment] = useState(false);
  const [selectedType, setSelectedType] = useState<LibraryType>('album');
  const segmentTypes = useSegmentTypes(hasLoadedSegment);
  const activeType = segmentTypes.includes(selectedType) ? selectedType : 'album';

  useEffect(() => {
    followCatalogUpdates(session);
  }, [session]);

  return (
    <Screen isFullWidth title={t('common.tabs.library')} actions={<LibraryActions />}>
      <TabView
        lazy
        initialLayout={{ width }}
        navigationState={{
          index: segmentTypes.indexOf(activeType),
          routes: segmentTypes.map((key) => ({ key })),
        }}
        onIndexChange={(index) => setSelectedType(segmentTypes[index] ?? 'album')}
        renderTabBar={() => (
          <ChipGroup
            label={t('library.segmentsLabel')}
            options={segmentTypes.map((value) => ({
              value,
              label: t(`library.segments.${value}`),
            }))}
            selectedValue={activeType}
            onSelect={setSelectedType}
          />
        )}
        renderScene={({ route }) => (
          <Layer isActive={route.key === activeType}>
            <LibrarySegment mediaType={route.key} onLoad={() => setHasLoadedSegment(true)} />
          </Layer>
        )}
      />
      {hasLoadedSegment &&
        segmentTypes.map((type) => <SegmentPrefetch key={type} mediaType={type} />)}
    </Screen>
  );
}
