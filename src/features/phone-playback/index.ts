export { getPhoneStatusStore } from './phone-status';
