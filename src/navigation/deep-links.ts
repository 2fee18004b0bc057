const ROOM_LINK_PREFIX = 'musicremote://room/';
const ROOM_LINK_PATTERN = /^musicremote:\/\/room\/([^/?#]+)\/?(?:[?#].*)?$/i;

export function createRoomLink(roomId: string): string {
  return ROOM_LINK_PREFIX + encodeURIComponent(roomId);
}

/** Returns the player id in `url`, or null for any other URL. Parameters are ignored. */
export function parseRoomLink(url: string): string | null {
  const encodedId = ROOM_LINK_PATTERN.exec(url.trim())?.[1];
  try {
    return encodedId === undefined ? null : decodeURIComponent(encodedId);
  } catch {
    return null;
  }
}
