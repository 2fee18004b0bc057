import { createStore } from 'zustand';
import { defineSessionService } from '../../connection/session-service';

export type PhoneAvailability =
  'off' | 'connecting' | 'ready' | 'failed' | 'unsupported' | 'incompatible';

export interface PhoneStatus {
  availability: PhoneAvailability;
  /** Null while the player is off or not yet loaded. */
  playerId: string | null;
  /**
   * True while the phone itself plays, and during a pause of that playback for as long as it stays
   * on the lock screen. The system's media controls then belong to phone playback.
   */
  ownsMediaControls: boolean;
}

export const getPhoneStatusStore = defineSessionService(() =>
  createStore<PhoneStatus>(() => ({
    availability: 'connecting',
    playerId: null,
    ownsMediaControls: false,
  })),
);
