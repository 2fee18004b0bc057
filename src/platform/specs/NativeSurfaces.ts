import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

interface CommandRequest {
  requestId: string;
  commandJson: string;
}

/** The native side of `Surfaces`. Each `Json` parameter holds a type of `surface-messages.ts`. */
export interface Spec extends TurboModule {
  isLiveActivityRunning(): Promise<boolean>;
  startLiveActivity(snapshotJson: string): void;
  updateLiveActivity(snapshotJson: string): void;
  endLiveActivity(dismissAt: number): void;

  publishWidgetSnapshot(snapshotJson: string | null): void;
  publishWatchState(stateJson: string): void;

  /** Writes a square JPEG whose side is `pixelSize`. */
  saveArtwork(
    uri: string,
    headers: CodegenTypes.UnsafeObject,
    fileName: string,
    pixelSize: number,
  ): Promise<void>;
  getArtworkPath(fileName: string): Promise<string>;
  removeArtwork(fileName: string): void;
  clearArtwork(): void;

  /** Commands are held until this call, which must follow the subscription to `onCommand`. */
  startCommandDelivery(): void;
  replyToCommand(requestId: string, stateJson: string): void;
  readonly onCommand: CodegenTypes.EventEmitter<CommandRequest>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Surfaces');
