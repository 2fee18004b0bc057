import { createAccountManager } from '../features/accounts';
import { getSceneService } from '../features/scenes';
import { startPhonePlayback } from '../features/phone-playback';
import { createNavigator } from '../navigation/navigator';
import type { PlatformServices } from '../platform/platform-services';
import { createAppSettings } from '../storage/app-settings';
import { createToastStore } from '../ui/toast-store';
import { AppRoot } from './AppRoot';
import type { AppServices } from './app-services';
import { openDeepLinks } from './open-deep-links';
import { startSurfaces } from './start-surfaces';

/** Creates the services outside React, because some of them run while no screen is mounted. */
export function createApp(platform: PlatformServices) {
  const isDemo = (): boolean => accounts.store.getState().session?.isDemo ?? false;
  const settings = createAppSettings(platform.keyValueStore, isDemo);
  platform.crashReporter.setEnabled(settings.isCrashReportingEnabled.getState());
  settings.isCrashReportingEnabled.subscribe(platform.crashReporter.setEnabled);
  const toasts = createToastStore(platform.screenReader.isEnabled);
  const navigator = createNavigator();
  const accounts = createAccountManager(platform, toasts);
  const services: AppServices = { platform, settings, toasts, navigator, accounts };

  // Routes and toasts hold one account's data.
  accounts.store.subscribe((state, previousState) => {
    if (state.session === previousState.session) return;
    navigator.reset();
    toasts.hideToast();
  });

  // A setting that was changed during the demo ends with it.
  accounts.store.subscribe((state, previousState) => {
    if (!previousState.session?.isDemo || state.session === previousState.session) return;
    for (const setting of Object.values(settings)) setting.reloadValue();
  });

  const stopSurfaces = startSurfaces(services);
  const stopDeepLinks = openDeepLinks(services);

  /** These run from the start of a session, whether or not a screen shows them. */
  function startSessionServices() {
    const { session } = accounts.store.getState();
    if (!session) return;
    getSceneService(session, platform);
    startPhonePlayback({ session, platform, settings });
  }
  startSessionServices();
  accounts.store.subscribe((state, previousState) => {
    if (state.session !== previousState.session) startSessionServices();
  });

  return {
    services,
    Root: () => <AppRoot services={services} />,
    dispose() {
      // First, because the surfaces keep their content when the app exits.
      stopSurfaces();
      stopDeepLinks();
      accounts.dispose();
      toasts.hideToast();
    },
  };
}
