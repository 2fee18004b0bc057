import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { Player } from '../music-assistant/player';
import { EMPTY_PLAYBACK_DATA, updatePlayer, type PlaybackData } from './playback-state';

const FRAME_DURATION_MS = 16;
/** How long an accepted change stays visible without the event that confirms it. */
const CONFIRMATION_TIMEOUT_MS = 3000;

export interface OptimisticChange {
  /** A later change with the same key replaces this one. */
  key: string;
  apply: (data: PlaybackData) => PlaybackData;
  /** Tests whether the server's own data shows the change. */
  isConfirmed: (serverData: PlaybackData) => boolean;
}

interface PendingChange extends OptimisticChange {
  isAccepted: boolean;
  timer?: ReturnType<typeof setTimeout>;
}

/**
 * Replaces each entity that is identical in `previousInput` with its published copy, so that
 * `replaceEqualDeep` compares only the entities that changed.
 */
function reuseEntities<Entity>(
  input: Readonly<Record<string, Entity>>,
  previousInput: Readonly<Record<string, Entity>>,
  published: Readonly<Record<string, Entity>>,
): Record<string, Entity> {
  return Object.fromEntries(
    Object.entries(input).map(([id, entity]) => [
      id,
      entity === previousInput[id] ? (published[id] ?? entity) : entity,
    ]),
  );
}

/** Publishes the server's players and queues with the user's unconfirmed changes applied on top. */
export function createPlaybackStore() {
  const store = createStore<PlaybackData>(() => EMPTY_PLAYBACK_DATA);
  const pendingChanges = new Map<string, PendingChange>();
  const playerOverrides = new Map<string, Partial<Player>>();
  let serverData = EMPTY_PLAYBACK_DATA;
  let previousData = EMPTY_PLAYBACK_DATA;
  let publishTimer: ReturnType<typeof setTimeout> | undefined;

  function removeChange(change: PendingChange) {
    clearTimeout(change.timer);
    if (pendingChanges.get(change.key) === change) pendingChanges.delete(change.key);
  }

  function publishData() {
    clearTimeout(publishTimer);
    publishTimer = undefined;
    let data = serverData;
    for (const [playerId, changes] of playerOverrides) data = updatePlayer(data, playerId, changes);
    for (const change of pendingChanges.values()) {
      if (change.isAccepted && change.isConfirmed(serverData)) removeChange(change);
      else data = change.apply(data);
    }
    const published = store.getState();
    const players = reuseEntities(data.players, previousData.players, published.players);
    const queues = reuseEntities(data.queues, previousData.queues, published.queues);
    previousData = data;
    store.setState(replaceEqualDeep(published, { ...data, players, queues }), true);
  }

  /** Changes the server's data and publishes it at once. */
  function updateServerData(update: (data: PlaybackData) => PlaybackData) {
    serverData = update(serverData);
    publishData();
  }

  /** Changes the server's data and publishes a burst of such changes once a frame. */
  function updateServerDataInBatch(update: (data: PlaybackData) => PlaybackData) {
    serverData = update(serverData);
    publishTimer ??= setTimeout(publishData, FRAME_DURATION_MS);
  }

  /** Shows `change` at once and rolls it back, rethrowing, when `sendCommand` rejects. */
  async function applyOptimistically(change: OptimisticChange, sendCommand: () => Promise<void>) {
    const pendingChange: PendingChange = { ...change, isAccepted: false };
    const previousChange = pendingChanges.get(change.key);
    if (previousChange) removeChange(previousChange);
    pendingChanges.set(change.key, pendingChange);
    publishData();

    try {
      await sendCommand();
      pendingChange.isAccepted = true;
      if (pendingChanges.get(change.key) !== pendingChange) return;
      pendingChange.timer = setTimeout(() => {
        removeChange(pendingChange);
        publishData();
      }, CONFIRMATION_TIMEOUT_MS);
    } catch (error) {
      removeChange(pendingChange);
      throw error;
    } finally {
      publishData();
    }
  }

  /** Publishes the player with `changes` from now on, whatever the server reports. */
  function overridePlayer(playerId: string, changes: Partial<Player>) {
    playerOverrides.set(playerId, changes);
    publishData();
  }

  /** Drops unconfirmed changes and disables the controls. The last known data stays visible. */
  function markOffline() {
    pendingChanges.forEach(removeChange);
    updateServerData((data) => ({ ...data, isLive: false }));
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    updateServerData,
    updateServerDataInBatch,
    applyOptimistically,
    overridePlayer,
    markOffline,
  };
}

export type PlaybackStore = ReturnType<typeof createPlaybackStore>;
