import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** What react-native-audio-api lacks. A method that names one platform does nothing on the other. */
export interface Spec extends TurboModule {
  /** iOS. Android returns 0. */
  getOutputLatencySeconds(): number;
  /** Android. */
  showOutputSwitcher(): void;
  /**
   * While active, Android runs the headless task `PhonePlayback` and emits `onBecomingNoisy`, and
   * iOS emits `onTogglePlayPause`.
   */
  setPlaybackActive(isActive: boolean): void;
  readonly onBecomingNoisy: CodegenTypes.EventEmitter<void>;
  /** iOS: the single button of a headset. */
  readonly onTogglePlayPause: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioRoute');
