/** The first schema version with each feature. Features read these names, never the numbers. */
const MINIMUM_SCHEMA_VERSIONS = {
  /** `time` returns the server's clock. */
  canReadServerTime: 63,
  canReadImagePalette: 63,
  /** `play_media` takes `shuffle`. */
  canShuffleOnPlay: 63,
  /** `music/search` takes `providers`. */
  canSearchOneProvider: 63,
  /** The owner of a playlist can rename it. Before this, only an admin can. */
  canRenameOwnPlaylists: 133,
  canReadTopTracks: 31,
  /** Recommendations arrive without their items. */
  canLoadRecommendationItems: 63,
  canReadLetterIndex: 133,
  /** `music/favorites/set_item` exists. */
  canSetFavorite: 133,
  /** Detail lists take `limit` and `offset`, and are cut to 500 items without them. */
  canPageDetailLists: 133,
  /** `metadata/get_track_lyrics` exists. */
  canLookUpLyrics: 29,
  canSaveQueueAsPlaylist: 29,
  canSetSleepTimer: 63,
  canSleepAtEndOfItem: 133,
  /** `auth/me` returns the user's current data, not the copy from the socket's `auth`. */
  canReadFreshUser: 133,
  canPlayOnPhone: 29,
  /** Sendspin runs over Noise and needs pairing. */
  canEncryptPhonePlayback: 45,
  /** Behind ingress, `/sendspin` takes an `auth` message with the API socket's key. */
  canBindIngressPlayer: 133,
  /** The WebRTC gateway has the `http_proxy` channel, and sends large messages in chunks. */
  canOpenProxyChannel: 63,
  /** The WebRTC gateway accepts chunked commands. */
  canReceiveChunks: 133,
} as const;

export type Capabilities = Record<keyof typeof MINIMUM_SCHEMA_VERSIONS, boolean>;

export function getCapabilities(schemaVersion: number): Capabilities {
  return Object.fromEntries(
    Object.entries(MINIMUM_SCHEMA_VERSIONS).map(([name, minimum]) => [
      name,
      schemaVersion >= minimum,
    ]),
  ) as Capabilities;
}
