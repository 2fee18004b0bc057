export { RoomPickerSheet } from './RoomPickerSheet';
export { RoomsScreen } from './RoomsScreen';
