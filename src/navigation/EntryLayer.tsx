import type { ReactNode } from 'react';
import { Layer } from './Layer';
import { EntryContext, useNavigator } from './navigator';

interface EntryLayerProps {
  entryKey: number;
  isOpen: boolean;
  isActive: boolean;
  children: ReactNode;
}

/** The layer of one screen, modal or sheet. It provides `useEntry`. */
export function EntryLayer({ entryKey: key, isOpen, isActive, children }: EntryLayerProps) {
  const navigator = useNavigator();
  return (
    <Layer isActive={isActive} onEscape={() => navigator.requestClose(key)}>
      <EntryContext value={{ key, isOpen, close: () => navigator.closeEntry(key) }}>
        {children}
      </EntryContext>
    </Layer>
  );
}
