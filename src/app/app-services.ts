import type { AccountManager } from '../features/accounts';
import type { Navigator } from '../navigation/navigator';
import type { PlatformServices } from '../platform/platform-services';
import type { AppSettings } from '../storage/app-settings';
import type { ToastStore } from '../ui/toast-store';

/** The services that live as long as the app. An account's own are in its `Session`. */
export interface AppServices {
  platform: PlatformServices;
  settings: AppSettings;
  toasts: ToastStore;
  navigator: Navigator;
  accounts: AccountManager;
}
