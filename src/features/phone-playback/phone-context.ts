import type { Session } from '../../connection/session';
import type { PlatformServices } from '../../platform/platform-services';
import type { AppSettings } from '../../storage/app-settings';

/** What the phone player of one session works with. */
export interface PhoneContext {
  session: Session;
  platform: PlatformServices;
  settings: AppSettings;
}
