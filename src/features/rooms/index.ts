export { RoomChecklist } from './RoomChecklist';
export { RoomPickerSheet } from './RoomPickerSheet';
export { RoomsScreen } from './RoomsScreen';
export { SpeakerPickerSheet } from './SpeakerPickerSheet';
