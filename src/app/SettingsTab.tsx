import { LiveActivitySection } from '../features/live-activity';
import { PhoneSection } from '../features/phone-playback';
import { SceneSyncSection } from '../features/scenes';
import { AppearanceSection, ServerSection, SupportSection } from '../features/settings';
import { WidgetRoomRow } from '../features/widget';
import { t } from '../text/translate';
import { Screen } from '../ui/Screen';
import { ScrollingContent } from '../ui/ScrollingContent';

/** From the most used to the least: the account, playback, display, synchronization, help. */
export function SettingsTab() {
  return (
    <Screen title={t('common.tabs.settings')}>
      <ScrollingContent>
        <ServerSection />
        <PhoneSection />
        <LiveActivitySection>
          <WidgetRoomRow />
        </LiveActivitySection>
        <AppearanceSection />
        <SceneSyncSection />
        <SupportSection />
      </ScrollingContent>
    </Screen>
  );
}
