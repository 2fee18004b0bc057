import { Layer } from './Layer';
import { EntryContext, useNavigationState, useNavigator } from './navigator';
import type { SheetParams } from './routes';
import { RouteView, type RouteTable } from './RouteView';
import { usePresence } from './use-presence';

export function SheetHost({ table }: { table: RouteTable<SheetParams> }) {
  const navigator = useNavigator();
  const sheets = useNavigationState((state) => state.sheets);

  return usePresence(sheets).map(({ entry, isOpen }) => (
    <Layer key={entry.key} isActive={entry === sheets.at(-1)}>
      <EntryContext
        value={{ key: entry.key, isOpen, close: () => navigator.closeEntry(entry.key) }}
      >
        <RouteView table={table} route={entry} />
      </EntryContext>
    </Layer>
  ));
}
