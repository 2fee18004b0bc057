import Bug from 'lucide-react-native/icons/bug';
import Info from 'lucide-react-native/icons/info';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useStore } from 'zustand';
import { useNavigator } from '../../navigation/navigator';
import { useAppSettings } from '../../storage/app-settings';
import { t } from '../../text/translate';
import { Card } from '../../ui/Card';
import { usePlatform } from '../../ui/platform-context';
import { SectionLabel } from '../../ui/SectionLabel';
import { SwitchRow } from '../../ui/SwitchRow';
import { LinkRow } from './LinkRow';
import { useSaveSetting } from './use-save-setting';

function CrashReportsRow() {
  const { isCrashReportingEnabled } = useAppSettings();
  return (
    <SwitchRow
      icon={Bug}
      label={t('settings.crashReports')}
      description={t('settings.crashReportsDetail')}
      isOn={useStore(isCrashReportingEnabled)}
      onChange={useSaveSetting(isCrashReportingEnabled)}
    />
  );
}

export function SupportSection() {
  const navigator = useNavigator();
  const { crashReporter } = usePlatform();
  return (
    <>
      <SectionLabel>{t('settings.support')}</SectionLabel>
      <Card>
        {crashReporter.isAvailable && <CrashReportsRow />}
        <LinkRow
          icon={Stethoscope}
          title={t('settings.diagnostics.title')}
          onPress={() => navigator.pushScreen({ name: 'diagnostics', params: {} })}
        />
        <LinkRow
          icon={Info}
          title={t('settings.about.title')}
          onPress={() => navigator.pushScreen({ name: 'about', params: {} })}
        />
      </Card>
    </>
  );
}
