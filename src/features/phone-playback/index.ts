export { getPhoneStatusStore } from './phone-status';
export { PhoneNameScreen } from './PhoneNameScreen';
export { PhoneSection } from './PhoneSection';
export { startPhonePlayback } from './start-phone-playback';
