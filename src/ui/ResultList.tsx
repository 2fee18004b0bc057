import { LegendList, type LegendListProps } from '@legendapp/list/react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBottomInset } from './bottom-inset';
import { sizes } from './tokens';

interface ResultListProps<Item> extends Pick<
  LegendListProps<Item>,
  'ListEmptyComponent' | 'ListFooterComponent'
> {
  items: Item[];
  renderItem: (item: Item) => ReactNode;
}

/** Rows with artwork below a search field. A drag hides the keyboard, and a tap reaches its row. */
export function ResultList<Item extends { uri: string }>({
  items,
  renderItem,
  ...props
}: ResultListProps<Item>) {
  const paddingBottom = useBottomInset();
  return (
    <LegendList
      {...props}
      data={items}
      extraData={renderItem}
      keyExtractor={(item) => item.uri}
      renderItem={({ item }) => renderItem(item)}
      estimatedItemSize={sizes.rowWithArtwork}
      recycleItems
      showImmediately
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
