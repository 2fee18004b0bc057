import AudioLines from 'lucide-react-native/icons/audio-lines';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppSettings } from '../../storage/app-settings';
import { t } from '../../text/translate';
import { Card } from '../../ui/Card';
import { usePlatform } from '../../ui/platform-context';
import { SectionLabel } from '../../ui/SectionLabel';
import { SwitchRow } from '../../ui/SwitchRow';
import { useSaveSetting } from '../settings';

/** `children` are the rows of the other system surfaces, which share the card. */
export function LiveActivitySection({ children }: { children: ReactNode }) {
  const { kind } = usePlatform().surfaces.liveActivity;
  const settings = useAppSettings();
  const isEnabled = useStore(settings.isLiveActivityEnabled);
  const areVolumeKeysEnabled = useStore(settings.areVolumeKeysEnabled);
  const saveEnabled = useSaveSetting(settings.isLiveActivityEnabled);
  const saveVolumeKeysEnabled = useSaveSetting(settings.areVolumeKeysEnabled);

  return (
    <>
      <SectionLabel>{t('surfaces.section')}</SectionLabel>
      <Card>
        <SwitchRow
          icon={AudioLines}
          label={t(`surfaces.${kind}.label`)}
          description={t(`surfaces.${kind}.description`)}
          isOn={isEnabled}
          onChange={saveEnabled}
        />
        {kind === 'mediaNotification' && (
          <SwitchRow
            icon={Volume2}
            label={t('surfaces.volumeKeys.label')}
            description={t('surfaces.volumeKeys.description')}
            isOn={areVolumeKeysEnabled}
            disabled={!isEnabled}
            onChange={saveVolumeKeysEnabled}
          />
        )}
        {children}
      </Card>
    </>
  );
}
