import * as v from 'valibot';
import type { AppLifecycle } from '../platform/app-lifecycle';
import type { KeyValueStore } from '../platform/storage';
import { createChecksummedStore } from '../storage/checksummed-store';
import { createPrefixedStore } from '../storage/prefixed-store';
import type { PlaybackData } from './playback-state';
import { persistQueries } from './query-persistence';
import type { Session } from './session';
import { createPausedSnapshot } from './stop-playback-clock';

const CACHE_FORMAT_VERSION = 1;
const WRITE_DELAY_MS = 2000;

const entitiesSchema = v.record(v.string(), v.unknown());
/** The stamp and the checksum guarantee the entities' shape, so only the outline is checked. */
const playbackSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ players: entitiesSchema, queues: entitiesSchema, clockOffsetMs: v.number() }),
);

const openCacheStorage = (storage: KeyValueStore) =>
  createChecksummedStore(createPrefixedStore(storage, 'cache.'));

/** `accountStorage` is the `storage` of an account whose session is not running. */
export function clearSessionCache(accountStorage: KeyValueStore) {
  const storage = openCacheStorage(accountStorage);
  storage.getKeys().forEach(storage.remove);
}

/**
 * Restores the catalog, players and queues of the last session, and keeps them stored. Nothing
 * expires by age. A cache that was written under another `stamp` is dropped.
 */
export function attachSessionCache(session: Session, appLifecycle: AppLifecycle, stamp: string[]) {
  const storage = openCacheStorage(session.storage);
  const stampText = JSON.stringify([CACHE_FORMAT_VERSION, ...stamp]);
  if (storage.get('stamp') !== stampText) clearSessionCache(session.storage);

  const storedPlayback = v.safeParse(playbackSchema, storage.get('playback'));
  if (storedPlayback.success) {
    session.playback.updateServerData(() => storedPlayback.output as unknown as PlaybackData);
  }

  let timer: ReturnType<typeof setTimeout> | undefined;
  let writtenPlayback = session.playback.getState();
  const writeQueries = persistQueries(session.queryClient, storage, scheduleWrite);

  function scheduleWrite() {
    timer ??= setTimeout(writeChanges, WRITE_DELAY_MS);
  }

  function writeChanges() {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    const playback = session.playback.getState();
    try {
      storage.set('stamp', stampText);
      if (playback !== writtenPlayback && playback.isLoaded) {
        storage.set('playback', JSON.stringify(createPausedSnapshot(playback)));
        writtenPlayback = playback;
      }
      writeQueries();
    } catch {
      // With storage full, the next launch loads from the server.
    }
  }

  session.onDispose(session.playback.subscribe(scheduleWrite));
  // The system may end the process at any time after it leaves the foreground.
  session.onDispose(appLifecycle.subscribe(writeChanges));
  session.onDispose(writeChanges);
}
