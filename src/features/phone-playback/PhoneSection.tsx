import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useStore } from 'zustand';
import { useIsOffline, useSession } from '../../connection/session-context';
import { useNavigator } from '../../navigation/navigator';
import { useAppSettings } from '../../storage/app-settings';
import { t } from '../../text/translate';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { usePlatform } from '../../ui/platform-context';
import { Row } from '../../ui/Row';
import { SectionLabel } from '../../ui/SectionLabel';
import { SwitchRow } from '../../ui/SwitchRow';
import { LinkRow, useSaveSetting } from '../settings';
import { getPhoneName } from './phone-name';
import { getPhoneStatusStore } from './phone-status';
import { SyncDelayRow } from './SyncDelayRow';

function usePhoneAvailability(isEnabled: boolean) {
  const availability = useStore(getPhoneStatusStore(useSession()), (state) => state.availability);
  const isOffline = useIsOffline();
  if (!isEnabled) return 'off';
  return isOffline ? 'offline' : availability;
}

export function PhoneSection() {
  const { isPhonePlayerEnabled, phoneName } = useAppSettings();
  const navigator = useNavigator();
  const name = getPhoneName(useStore(phoneName), usePlatform());
  const isEnabled = useStore(isPhonePlayerEnabled);
  const saveIsEnabled = useSaveSetting(isPhonePlayerEnabled);
  const availability = usePhoneAvailability(isEnabled);
  const isSupported = availability !== 'unsupported' && availability !== 'incompatible';
  const hasOptions = isEnabled && isSupported;
  const description = t(`phone.availability.${availability}`);

  return (
    <>
      <SectionLabel>{t('phone.thisPhone')}</SectionLabel>
      <Card>
        {isSupported ? (
          <SwitchRow
            icon={Smartphone}
            label={t('phone.isEnabled')}
            description={description}
            isOn={isEnabled}
            onChange={saveIsEnabled}
          />
        ) : (
          <Row
            leading={<IconBadge icon={Smartphone} />}
            title={t('phone.unavailable')}
            subtitle={description}
            subtitleLineCount={0}
          />
        )}
        {hasOptions && (
          <LinkRow
            icon={Pencil}
            title={t('phone.name.label')}
            subtitle={name}
            onPress={() => navigator.openModal({ name: 'phoneName', params: {} })}
          />
        )}
        {hasOptions && <SyncDelayRow />}
      </Card>
    </>
  );
}
