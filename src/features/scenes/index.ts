export { ScenesScreen } from './ScenesScreen';
