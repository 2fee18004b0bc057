import { createRoot } from 'react-dom/client';
import { SurfacePanel, type SurfacePanelProps } from './SurfacePanel';

/** The phone and the panel, with their margins. */
const WIDE_WINDOW_QUERY = '(min-width: 860px)';

/** Shows the panel beside the phone while the window is wide enough for both. */
export function mountSurfacePanel(props: SurfacePanelProps) {
  const container = document.createElement('aside');
  container.id = 'surfaces';
  const root = createRoot(container);
  const wideWindow = matchMedia(WIDE_WINDOW_QUERY);

  function renderPanel() {
    root.render(wideWindow.matches ? <SurfacePanel {...props} /> : null);
    if (wideWindow.matches) document.body.append(container);
    else container.remove();
  }

  wideWindow.addEventListener('change', renderPanel);
  renderPanel();
}
