import { Keyboard } from 'react-native';
import { HubError } from '../../home-assistant/errors';
import type { OpenAuthorizationPage } from '../../home-assistant/oauth';
import type { Navigator } from '../../navigation/navigator';

/** Shows the page as a modal. Closing it rejects with `authorizationCanceled`. */
export function createPageOpener(navigator: Navigator, signal: AbortSignal): OpenAuthorizationPage {
  return (url, redirectUrl) =>
    new Promise((resolve, reject) => {
      const onClose = () => reject(new HubError('authorizationCanceled'));
      if (signal.aborted) {
        onClose();
        return;
      }
      Keyboard.dismiss();
      navigator.openModal({
        name: 'authorization',
        params: { url, redirectUrl, onRedirect: resolve, onClose },
      });
    });
}
