import '@fontsource-variable/inter/index.css';
import { createRoot } from 'react-dom/client';
import { createApp } from '../src/app/create-app';
import { TextSystemContext } from '../src/ui/text-system';
import { createBrowserServices } from './stand-ins/browser-services';
import { browserTextSystem } from './stand-ins/browser-text-system';
import { mountSurfacePanel } from './surface-panel/mount-surface-panel';

// `?fullscreen` fills a wide window, for tablet and landscape layouts.
const isFullscreen = new URLSearchParams(location.search).has('fullscreen');
document.body.classList.toggle('fullscreen', isFullscreen);

// A browser scrolls a clipped view to reveal a focused element that is still sliding in. A phone does not.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (
      target instanceof HTMLElement &&
      getComputedStyle(target).overflow === 'hidden' &&
      !(target instanceof HTMLInputElement)
    )
      target.scrollTo(0, 0);
  },
  { capture: true },
);

const services = createBrowserServices();
const app = createApp(services);
const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with the id "root".');

createRoot(container).render(
  <TextSystemContext value={browserTextSystem}>
    <app.Root />
  </TextSystemContext>,
);
if (!isFullscreen) {
  mountSurfacePanel({ surfaces: services.surfaces, openLink: services.deepLinks.openLink });
}
