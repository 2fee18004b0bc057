import type { ComponentType } from 'react';
import { AppearanceSection, ServerSection, SettingsScreen } from '../features/settings';

/** The sections of Settings, from top to bottom. */
const SECTIONS: ComponentType[] = [
  ServerSection,
  AppearanceSection,
  // The sections of other features follow.
];

export function SettingsTab() {
  return <SettingsScreen sections={SECTIONS} />;
}
