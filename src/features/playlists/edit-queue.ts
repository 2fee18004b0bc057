import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useSession } from '../../connection/session-context';
import { defineSessionService } from '../../connection/session-service';
import type { EntryMove, PlaylistEntry } from './playlist-entries';

export type PlaylistEdit =
  | { type: 'add'; itemName: string }
  | { type: 'remove'; entry: PlaylistEntry }
  | ({ type: 'move' } & EntryMove)
  | { type: 'rename' }
  | { type: 'delete' };

/**
 * Runs the edits of each playlist one at a time, in the user's order. The server runs queued tasks
 * in any order, and a position is valid only while no other edit is in flight.
 */
export const getEditQueue = defineSessionService(() => {
  const store = createStore<{ playlistUri: string; edit: PlaylistEdit }[]>(() => []);
  const lastResults = new Map<string, Promise<unknown>>();

  function enqueueEdit<Result>(
    playlistUri: string,
    edit: PlaylistEdit,
    run: () => Promise<Result>,
  ): Promise<Result> {
    const pendingEdit = { playlistUri, edit };
    store.setState((edits) => [...edits, pendingEdit], true);

    const previousResult = lastResults.get(playlistUri) ?? Promise.resolve();
    const result = previousResult.then(run, run).finally(() => {
      store.setState((edits) => edits.filter((other) => other !== pendingEdit), true);
      if (lastResults.get(playlistUri) === result) lastResults.delete(playlistUri);
    });
    lastResults.set(playlistUri, result);
    return result;
  }

  return { store, enqueueEdit };
});

/** The edits that the server has not confirmed yet, oldest first. */
export function usePendingEdits(playlistUri: string): PlaylistEdit[] {
  return useStore(
    getEditQueue(useSession()).store,
    useShallow((edits) =>
      edits.filter((pending) => pending.playlistUri === playlistUri).map(({ edit }) => edit),
    ),
  );
}
