import uuid from 'react-native-uuid';
import type { Session } from '../../connection/session';
import { getImageSource, type ImageReference } from '../../music-assistant/images';
import { resolveImageSource, type ImageSource } from '../../platform/image';
import type { ArtworkStore } from '../../platform/surfaces';

const ARTWORK_PIXEL_SIZE = 300;
/** The artwork of the two watched rooms, and of the tracks before it. */
const MAXIMUM_FILE_COUNT = 6;

interface ArtworkFile {
  fileName: string;
  status: 'saving' | 'saved' | 'failed';
}

/** Saves the artwork that snapshots refer to, and calls `onSaved` when a file is ready. */
export function createArtworkFiles(session: Session, store: ArtworkStore, onSaved: () => void) {
  /** By cache key, least recently used first. */
  const files = new Map<string, ArtworkFile>();

  async function saveFile(source: ImageSource, file: ArtworkFile) {
    try {
      await store.save(await resolveImageSource(source), file.fileName);
    } catch {
      file.status = 'failed';
      return;
    }
    file.status = 'saved';
    // The session may have ended during the download.
    if (files.get(source.cacheKey) === file) onSaved();
    else store.remove(file.fileName);
  }

  function addFile(source: ImageSource): ArtworkFile {
    // The files of an earlier launch are not in `files`, so nothing else would remove them.
    if (files.size === 0) store.clear();
    const [oldestEntry] = files;
    if (oldestEntry && files.size >= MAXIMUM_FILE_COUNT) {
      files.delete(oldestEntry[0]);
      store.remove(oldestEntry[1].fileName);
    }
    const file: ArtworkFile = { fileName: `${uuid.v4()}.jpg`, status: 'saving' };
    void saveFile(source, file);
    return file;
  }

  /** Returns null, and starts the download, when `image` has no file yet. */
  function getFileName(image: ImageReference | null): string | null {
    const source = image && getImageSource(session.endpoint.getState(), image, ARTWORK_PIXEL_SIZE);
    if (!source) return null;
    const file = files.get(source.cacheKey) ?? addFile(source);
    files.delete(source.cacheKey);
    files.set(source.cacheKey, file);
    return file.status === 'saved' ? file.fileName : null;
  }

  // A failed download is repeated once for each connection.
  session.onConnection(() => {
    for (const [cacheKey, file] of files) if (file.status === 'failed') files.delete(cacheKey);
  });
  session.onDispose(() => files.clear());

  return { getFileName };
}
