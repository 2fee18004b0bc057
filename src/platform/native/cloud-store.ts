import {
  CloudKVStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageProvider,
} from 'react-native-cloud-storage';
import { StoreFullError, type CloudStore } from '../cloud-store';

/** For iOS only: the constructor throws on Android. */
export function createCloudStore(): CloudStore {
  const storage = new CloudKVStorage(CloudStorageProvider.ICloud);
  return {
    readItems: () => storage.getAllItems(),
    async writeItems(items) {
      try {
        await storage.multiSet(items);
      } catch (error) {
        const isFull =
          error instanceof CloudStorageError &&
          error.code === CloudStorageErrorCode.KV_QUOTA_EXCEEDED;
        throw isFull ? new StoreFullError('The iCloud key-value quota is exceeded.') : error;
      }
    },
    subscribe(listener) {
      storage.subscribeToExternalChanges(listener);
      return () => storage.unsubscribeFromExternalChanges(listener);
    },
  };
}
