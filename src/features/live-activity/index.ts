export { startLiveActivityUpdates } from './live-activity-updates';
export { LiveActivitySection } from './LiveActivitySection';
