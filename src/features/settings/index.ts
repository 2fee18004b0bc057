export { AppearanceSection } from './AppearanceSection';
export { LinkRow } from './LinkRow';
export { ServerSection } from './ServerSection';
export { SettingsScreen } from './SettingsScreen';
export { useSaveSetting } from './use-save-setting';
