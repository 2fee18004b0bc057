import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Layer } from './Layer';
import { EntryContext, useNavigator } from './navigator';
import type { Entry } from './routes';
import { RouteView, type RouteTable } from './RouteView';
import { StackCard } from './StackCard';
import { usePresence } from './use-presence';

interface StackViewProps<Params> {
  entries: Entry<Params>[];
  table: RouteTable<Params>;
  /** The root screen, which cannot be closed. */
  children: ReactNode;
}

export function StackView<Params>({ entries, table, children }: StackViewProps<Params>) {
  const navigator = useNavigator();
  const topKey = entries.at(-1)?.key;

  return (
    <View style={styles.stack}>
      <Layer isActive={topKey === undefined}>{children}</Layer>
      {usePresence(entries).map(({ entry, isOpen }) => (
        <Layer key={entry.key} isActive={entry.key === topKey}>
          <EntryContext
            value={{ key: entry.key, isOpen, close: () => navigator.closeEntry(entry.key) }}
          >
            <StackCard>
              <RouteView table={table} route={entry} />
            </StackCard>
          </EntryContext>
        </Layer>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { flex: 1, overflow: 'hidden' } });
