import type { ComponentType } from 'react';
import { LiveActivitySection } from '../features/live-activity';
import { SceneSyncSection } from '../features/scenes';
import { PhoneSection } from '../features/phone-playback';
import {
  AppearanceSection,
  ServerSection,
  SettingsScreen,
  SupportSection,
} from '../features/settings';
import { WidgetSection } from '../features/widget';

/** The sections of Settings, from top to bottom. */
const SECTIONS: ComponentType[] = [
  ServerSection,
  PhoneSection,
  AppearanceSection,
  SceneSyncSection,
  LiveActivitySection,
  WidgetSection,
  SupportSection,
];

export function SettingsTab() {
  return <SettingsScreen sections={SECTIONS} />;
}
