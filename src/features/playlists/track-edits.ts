import type { Session } from '../../connection/session';
import type { MediaReference } from '../../music-assistant/media-item';
import {
  addPlaylistTracks,
  movePlaylistTrack,
  removePlaylistTrack,
} from '../../music-assistant/playlists';
import { waitForTask } from '../../music-assistant/tasks';
import { t } from '../../text/translate';
import type { Toast } from '../../ui/toast-store';
import {
  countOccurrences,
  findEntry,
  getAddedEntries,
  getFinalPosition,
  type EntryMove,
  type PlaylistEntry,
} from './playlist-entries';
import { reloadAfterEdit, runTrackEdit } from './run-track-edit';

/** Returns the entries that the server really added. */
async function appendItem(
  session: Session,
  playlist: MediaReference,
  uri: string,
  entriesBefore: PlaylistEntry[],
) {
  const task = await addPlaylistTracks(session.getClient(), playlist, [uri]);
  await waitForTask(task, session.waitForClient);
  const entries = await reloadAfterEdit(session, playlist);
  return { entries, addedEntries: getAddedEntries(entriesBefore, entries) };
}

function describeAddition(playlist: MediaReference, addedEntries: PlaylistEntry[]): Toast {
  const [firstEntry] = addedEntries;
  if (!firstEntry) {
    return {
      title: t('playlists.add.nothingAdded', { playlist: playlist.name }),
      detail: t('playlists.add.nothingAddedDetail'),
    };
  }
  return {
    title: t('playlists.add.added', {
      count: addedEntries.length,
      name: firstEntry.track.name,
      playlist: playlist.name,
    }),
  };
}

/** `item` is a track, or an album or playlist whose tracks the server adds. */
export function addItem(session: Session, playlist: MediaReference, item: MediaReference) {
  session.toasts.showToast({ title: t('playlists.add.adding', { playlist: playlist.name }) });
  return runTrackEdit(session, playlist, {
    edit: { type: 'add', itemName: item.name },
    failureTitle: t('playlists.add.failed', { playlist: playlist.name }),
    async run(entries) {
      const { addedEntries } = await appendItem(session, playlist, item.uri, entries);
      return describeAddition(playlist, addedEntries);
    },
  });
}

async function sendMove(session: Session, playlist: MediaReference, move: EntryMove) {
  await movePlaylistTrack(session.getClient(), playlist, move.entry.track, getFinalPosition(move));
  await reloadAfterEdit(session, playlist);
}

export function moveEntry(session: Session, playlist: MediaReference, move: EntryMove) {
  const failureTitle = t('playlists.moveFailed', { name: move.entry.track.name });
  return runTrackEdit(session, playlist, {
    edit: { type: 'move', ...move },
    failureTitle,
    async run(entries) {
      const entry = findEntry(entries, move.entry);
      const anchor = findEntry(entries, move.anchor);
      if (!entry || !anchor)
        return { title: failureTitle, detail: t('playlists.changedElsewhere') };
      await sendMove(session, playlist, { entry, side: move.side, anchor });
      return null;
    },
  });
}

/** Appends a removed track, and moves it in front of `successor` when there is one. */
function restoreEntry(
  session: Session,
  playlist: MediaReference,
  { track }: PlaylistEntry,
  successor: PlaylistEntry | undefined,
) {
  return runTrackEdit(session, playlist, {
    edit: { type: 'add', itemName: track.name },
    failureTitle: t('playlists.add.failed', { playlist: playlist.name }),
    async run(entriesBefore) {
      const { entries, addedEntries } = await appendItem(
        session,
        playlist,
        track.uri,
        entriesBefore,
      );
      const entry = addedEntries.at(-1);
      const anchor = successor && findEntry(entries, successor);
      if (entry && anchor) await sendMove(session, playlist, { entry, side: 'before', anchor });
      return describeAddition(playlist, addedEntries);
    },
  });
}

/** Removes the chosen entry from the position that it has now, and then verifies the result. */
export function removeEntry(
  session: Session,
  playlist: MediaReference,
  selectedEntry: PlaylistEntry,
  canReorder: boolean,
) {
  const { name, uri } = selectedEntry.track;
  const failureTitle = t('playlists.remove.failed', { name });

  function createUndoAction(entry: PlaylistEntry, entries: PlaylistEntry[]): Toast['action'] {
    // The server would skip the restored track as a duplicate of the remaining copy.
    if (entry.occurrenceCount > 1) return undefined;
    const successor = canReorder ? entries[entries.indexOf(entry) + 1] : undefined;
    return {
      label: canReorder ? t('playlists.remove.undo') : t('playlists.remove.addBack'),
      onPress: () => void restoreEntry(session, playlist, entry, successor),
    };
  }

  return runTrackEdit(session, playlist, {
    edit: { type: 'remove', entry: selectedEntry },
    failureTitle,
    async run(entries) {
      if (countOccurrences(entries, uri) === 0) {
        return { title: t('playlists.remove.alreadyRemoved', { name }) };
      }
      const entry = findEntry(entries, selectedEntry);
      if (!entry) return { title: failureTitle, detail: t('playlists.changedElsewhere') };

      const task = await removePlaylistTrack(session.getClient(), playlist, entry.track);
      await waitForTask(task, session.waitForClient);
      const remainingCount = countOccurrences(await reloadAfterEdit(session, playlist), uri);
      return remainingCount < entry.occurrenceCount
        ? {
            title: t('playlists.remove.removed', { name }),
            action: createUndoAction(entry, entries),
          }
        : { title: failureTitle, detail: t('playlists.remove.stillListed') };
    },
  });
}
