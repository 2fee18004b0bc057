import { EntryLayer } from './EntryLayer';
import { useNavigationState } from './navigator';
import type { SheetParams } from './routes';
import { RouteView, type RouteTable } from './RouteView';
import { usePresence } from './use-presence';

export function SheetHost({ table }: { table: RouteTable<SheetParams> }) {
  const sheets = useNavigationState((state) => state.sheets);

  return usePresence(sheets).map(({ entry, isOpen }) => (
    <EntryLayer
      key={entry.key}
      entryKey={entry.key}
      isOpen={isOpen}
      isActive={entry === sheets.at(-1)}
    >
      <RouteView table={table} route={entry} />
    </EntryLayer>
  ));
}
