export { getWidgetRoomId, getWidgetRoomSetting } from './widget-room';
export { startWidgetUpdates } from './widget-updates';
export { WidgetRoomSheet } from './WidgetRoomSheet';
export { WidgetRoomRow } from './WidgetRoomRow';
