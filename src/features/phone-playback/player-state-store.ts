import * as v from 'valibot';
import { createStore } from 'zustand';
import type { PlayerState } from '../../sendspin/player-state';
import { createStoredSetting } from '../../storage/stored-setting';
import type { PhoneContext } from './phone-context';

/** The volume, mute and delay that the server sees and that the output applies. */
export function createPlayerStateStore({ session, settings }: PhoneContext) {
  const level = createStoredSetting(session.storage, 'phoneLevel', {
    version: 1,
    schema: v.object({
      volume: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100)),
      isMuted: v.boolean(),
    }),
    // The phone's own volume buttons still apply.
    defaultValue: { volume: 100, isMuted: false },
  });
  const temporaryMute = createStore<boolean>(() => false);

  const getState = (): PlayerState => ({
    volume: level.getState().volume,
    isMuted: level.getState().isMuted || temporaryMute.getState(),
    delayMs: settings.phoneSyncDelayMs.getState(),
  });

  return {
    getState,

    subscribe(listener: () => void) {
      const subscriptions = [level, temporaryMute, settings.phoneSyncDelayMs].map((store) =>
        store.subscribe(listener),
      );
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },

    applyChange({ delayMs, ...levelChange }: Partial<PlayerState>) {
      if (delayMs === undefined) level.setValue({ ...level.getState(), ...levelChange });
      else settings.phoneSyncDelayMs.setValue(delayMs);
    },

    /** Reports the phone as muted without storing that. */
    setTemporaryMute: (isMuted: boolean) => temporaryMute.setState(isMuted, true),
  };
}

export type PlayerStateStore = ReturnType<typeof createPlayerStateStore>;
