import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EntryLayer } from './EntryLayer';
import { Layer } from './Layer';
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
  const topKey = entries.at(-1)?.key;

  return (
    <View style={styles.stack}>
      <Layer isActive={topKey === undefined}>{children}</Layer>
      {usePresence(entries).map(({ entry, isOpen }) => (
        <EntryLayer
          key={entry.key}
          entryKey={entry.key}
          isOpen={isOpen}
          isActive={entry.key === topKey}
        >
          <StackCard>
            <RouteView table={table} route={entry} />
          </StackCard>
        </EntryLayer>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { flex: 1, overflow: 'hidden' } });
