import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useSession } from '../../connection/session-context';
import { useProviders } from '../../connection/use-providers';
import { getSortOrders } from '../../music-assistant/library';
import { useEntry } from '../../navigation/navigator';
import type { SheetParams } from '../../navigation/routes';
import { Sheet } from '../../navigation/Sheet';
import { t } from '../../text/translate';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { SectionLabel } from '../../ui/SectionLabel';
import { describeProvider } from '../media-items';
import { useSaveSetting } from '../settings';
import {
  getLibraryOptions,
  getSortOrderLabel,
  useLibraryFilter,
  useSortOrder,
} from './library-options';

interface ChoiceListProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

function ChoiceList<Value>({ label, options, selectedValue, onSelect }: ChoiceListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Row
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            title={option.label}
            titleColor={isSelected ? 'accent' : 'textPrimary'}
            trailing={isSelected && <Icon icon={Check} color="accent" />}
            onPress={() => onSelect(option.value)}
          />
        );
      })}
    </View>
  );
}

/** The filter applies to every segment, as soon as it is chosen. */
export function LibraryFilterSheet() {
  const { changeFilter } = getLibraryOptions(useSession());
  const filter = useLibraryFilter();
  const { data: providers = [] } = useProviders();
  const serviceOptions = providers
    .filter((provider) => provider.isMusicService)
    .map((provider) => ({ value: provider.instanceId, label: describeProvider(provider) }));

  return (
    <Sheet title={t('library.filter')}>
      <ChoiceList
        label={t('library.show')}
        options={[
          { value: false, label: t('library.everything') },
          { value: true, label: t('library.favorites') },
        ]}
        selectedValue={filter.isFavoritesOnly}
        onSelect={(isFavoritesOnly) => changeFilter({ isFavoritesOnly })}
      />
      <SectionLabel>{t('library.service')}</SectionLabel>
      <ChoiceList
        label={t('library.service')}
        options={[{ value: null, label: t('library.allServices') }, ...serviceOptions]}
        selectedValue={filter.providerInstanceId}
        onSelect={(providerInstanceId) => changeFilter({ providerInstanceId })}
      />
    </Sheet>
  );
}

export function LibrarySortSheet({ mediaType }: SheetParams['librarySort']) {
  const { sortOrders } = getLibraryOptions(useSession());
  const saveSortOrders = useSaveSetting(sortOrders);
  const selectedOrder = useSortOrder(mediaType);
  const { close } = useEntry();

  return (
    <Sheet title={t('library.sortBy')}>
      <ChoiceList
        label={t('library.sortBy')}
        options={getSortOrders(mediaType).map((value) => ({
          value,
          label: getSortOrderLabel(mediaType, value),
        }))}
        selectedValue={selectedOrder}
        onSelect={(sortOrder) => {
          saveSortOrders({ ...sortOrders.getState(), [mediaType]: sortOrder });
          close();
        }}
      />
    </Sheet>
  );
}
