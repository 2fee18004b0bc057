import { useSession } from '../../connection/session-context';
import type { StoredSetting } from '../../storage/stored-setting';
import { t } from '../../text/translate';

/** Returns a setter for `setting` that shows a toast when the value could not be stored. */
export function useSaveSetting<Value>(setting: StoredSetting<Value>) {
  const { toasts } = useSession();
  return (value: Value) => {
    if (setting.setValue(value)) return;
    toasts.showToast({ title: t('settings.saveFailed'), detail: t('settings.saveFailedDetail') });
  };
}
