export { AlarmEditorScreen } from './AlarmEditorScreen';
export { AlarmsSection } from './AlarmsSection';
