import type { ComponentType } from 'react';
import { t } from '../../text/translate';
import { Screen } from '../../ui/Screen';
import { ScrollingContent } from '../../ui/ScrollingContent';

/** Each section draws a `SectionLabel` and a `Card`, or nothing when it does not apply. */
export function SettingsScreen({ sections }: { sections: readonly ComponentType[] }) {
  return (
    <Screen title={t('common.tabs.settings')}>
      <ScrollingContent>
        {sections.map((Section, index) => (
          <Section key={index} />
        ))}
      </ScrollingContent>
    </Screen>
  );
}
