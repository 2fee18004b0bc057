import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { getVisibleActivity, type MemorySurfaces } from '../stand-ins/memory-surfaces';
import { ActivityPreview } from './ActivityPreview';
import './surface-panel.css';
import { WatchPreview } from './WatchPreview';
import { WidgetPreview } from './WidgetPreview';

export interface SurfacePanelProps {
  surfaces: MemorySurfaces;
  openLink: (url: string) => void;
}

/** The system redraws a surface as time passes, with no update from the app. */
function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 500);
    return () => clearInterval(timer);
  }, []);
  return now;
}

/** Draws what each surface has received, in the layout of its SwiftUI view. */
export function SurfacePanel({ surfaces, openLink }: SurfacePanelProps) {
  const state = useStore(surfaces.store);
  const now = useCurrentTime();
  const shared = { artworkFiles: state.artworkFiles, now, openLink };

  return (
    <>
      <h2>Live activity</h2>
      <ActivityPreview
        {...shared}
        snapshot={getVisibleActivity(state, now)}
        sendCommand={surfaces.sendCommand}
      />
      <h2>Widgets and watch</h2>
      <WidgetPreview {...shared} snapshot={state.widgetSnapshot} size="medium" />
      <div className="surface-row">
        <WidgetPreview {...shared} snapshot={state.widgetSnapshot} size="small" />
        <WatchPreview publishedState={state.watchState} sendCommand={surfaces.sendCommand} />
      </div>
      <details>
        <summary>Received data</summary>
        <pre>{JSON.stringify(state, null, 2)}</pre>
      </details>
    </>
  );
}
