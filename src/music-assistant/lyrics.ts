import * as v from 'valibot';
import { SLOW_COMMAND_TIMEOUT_MS, type Client } from './client';
import { allowMissing, decodeValue, optionalString } from './decoding';
import { parseLrc, type TimedLine } from './lrc';
import { encodeItemKey, type MediaReference } from './media-item';

export type Lyrics =
  { isSynchronized: true; lines: TimedLine[] } | { isSynchronized: false; text: string };

const storedLyricsSchema = v.object({
  metadata: allowMissing(v.object({ lyrics: optionalString, lrc_lyrics: optionalString })),
});

function createLyrics(plain?: string | null, lrc?: string | null): Lyrics | null {
  // Files often carry LRC in their plain lyrics tag.
  const lines = parseLrc(lrc ?? plain ?? '');
  if (lines.length > 0) return { isSynchronized: true, lines };
  const text = (plain ?? lrc)?.trim();
  return text ? { isSynchronized: false, text } : null;
}

/** Returns null when the server has no lyrics for `track`. */
export async function getLyrics(client: Client, track: MediaReference): Promise<Lyrics | null> {
  const wireTrack = await client.sendCommand('music/tracks/get', encodeItemKey(track));
  const { metadata } = decodeValue(storedLyricsSchema, wireTrack);
  const storedLyrics = createLyrics(metadata?.lyrics, metadata?.lrc_lyrics);
  if (storedLyrics?.isSynchronized || !client.capabilities.canLookUpLyrics) return storedLyrics;

  const result = await client.sendCommand(
    'metadata/get_track_lyrics',
    { track: wireTrack },
    SLOW_COMMAND_TIMEOUT_MS,
  );
  const [plain, lrc] = decodeValue(v.tuple([optionalString, optionalString]), result);
  return createLyrics(plain, lrc) ?? storedLyrics;
}
