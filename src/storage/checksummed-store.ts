import type { KeyValueStore } from '../platform/storage';

/** FNV-1a over UTF-16 code units. It detects damage, not tampering. */
function computeChecksum(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16);
}

/** For values that are used without validation: one whose checksum differs reads as missing. */
export function createChecksummedStore(store: KeyValueStore): KeyValueStore {
  return {
    ...store,
    get(key) {
      const text = store.get(key) ?? '';
      const separatorIndex = text.indexOf(' ');
      const value = text.slice(separatorIndex + 1);
      return text.slice(0, separatorIndex) === computeChecksum(value) ? value : undefined;
    },
    set: (key, value) => store.set(key, `${computeChecksum(value)} ${value}`),
  };
}
