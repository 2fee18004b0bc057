import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { BackButton } from '../../navigation/BackButton';
import { useBottomInset } from '../../ui/bottom-inset';
import { Screen } from '../../ui/Screen';
import { sizes } from '../../ui/tokens';
import { useRefresh } from './use-refresh';

interface ListScreenProps<Row> {
  title: string;
  /** A button at the end of the top bar. */
  action?: ReactNode;
  header?: ReactElement;
  rows: Row[];
  renderRow: (row: Row, index: number) => ReactElement;
  /** Shown while there are no rows. */
  fallback: ReactElement | null;
  refetch: () => Promise<unknown>;
}

/** A pushed screen with a large title above one list. */
export function ListScreen<Row>(props: ListScreenProps<Row>) {
  const { title, action, header, rows, renderRow, fallback, refetch } = props;
  const paddingBottom = useBottomInset();
  const refresh = useRefresh(refetch);
  return (
    <Screen
      isFullWidth
      title={title}
      topBar={
        <>
          <BackButton />
          {action}
        </>
      }
    >
      <LegendList
        {...refresh}
        data={rows}
        extraData={renderRow}
        keyExtractor={(_row, index) => String(index)}
        renderItem={({ item, index }) => renderRow(item, index)}
        estimatedItemSize={sizes.rowWithArtwork}
        recycleItems
        showImmediately
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={header}
        ListEmptyComponent={fallback}
      />
    </Screen>
  );
}
