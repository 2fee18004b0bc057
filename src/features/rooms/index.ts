export { describeRoomStatus } from './room-selectors';
export { RoomChecklist } from './RoomChecklist';
export { RoomIcon } from './RoomIcon';
export { RoomPickerSheet } from './RoomPickerSheet';
export { RoomsScreen } from './RoomsScreen';
export { SpeakerPickerSheet } from './SpeakerPickerSheet';
