import { describeError } from '../../src/connection/describe-error';
import { MAXIMUM_BUFFERED_EVENT_COUNT } from '../../src/connection/synchronize-playback';
import { decodeList } from '../../src/music-assistant/decoding';
import { ReplyTooLargeError } from '../../src/music-assistant/errors';
import { MAXIMUM_FRAME_LENGTH, readMessageId } from '../../src/music-assistant/frames';
import { MAXIMUM_IMAGE_PATH_LENGTH, parseImageUrl } from '../../src/music-assistant/images';
import { mediaItemSchema } from '../../src/music-assistant/media-item';
import {
  MAXIMUM_BATCH_COUNT,
  MAXIMUM_REPLY_LENGTH,
} from '../../src/music-assistant/request-tracker';
import { openSimulatedSession } from '../support/open-session';
import { openScriptedClient } from '../support/scripted-client';
import { readFrames, RECORDED_VERSIONS } from '../support/transcripts';

beforeEach(() => jest.useFakeTimers());

/** A frame of exactly `length` characters. */
const padFrame = (frame: object, length: number) => JSON.stringify(frame).padEnd(length);

describe('a frame', () => {
  test('at the limit is read', async () => {
    const { client, sendText } = await openScriptedClient();
    const result = client.sendCommand('music/browse');
    sendText(padFrame({ message_id: '1', result: 'read' }, MAXIMUM_FRAME_LENGTH));
    await expect(result).resolves.toBe('read');
  });

  test('over the limit fails only its own request', async () => {
    const { client, sendText } = await openScriptedClient();
    const results = [client.sendCommand('music/browse'), client.sendCommand('players/all')];
    sendText(padFrame({ message_id: '1', result: [] }, MAXIMUM_FRAME_LENGTH + 1));
    sendText(JSON.stringify({ message_id: '2', result: 'read' }));
    await expect(results[0]).rejects.toThrow(ReplyTooLargeError);
    await expect(results[1]).resolves.toBe('read');
  });

  test.each(RECORDED_VERSIONS)('from %s starts with its message id', (version) => {
    const replies = readFrames(version, 'library-albums.jsonl').filter(
      (frame) => 'result' in frame,
    );
    expect(replies.length).toBeGreaterThan(0);
    for (const reply of replies)
      expect(readMessageId(JSON.stringify(reply))).toBe(reply.message_id);
  });
});

describe('a partial sequence', () => {
  const batch = { message_id: '1', result: [0], partial: true };

  async function sendBatches(batchCount: number, frameLength = 0) {
    const { client, sendText } = await openScriptedClient();
    const result = client.sendCommand('music/playlists/playlist_tracks');
    for (let index = 0; index < batchCount; index += 1) sendText(padFrame(batch, frameLength));
    sendText(JSON.stringify({ message_id: '1', result: [] }));
    return result;
  }

  test('with the maximum batch count is joined', async () => {
    await expect(sendBatches(MAXIMUM_BATCH_COUNT)).resolves.toHaveLength(MAXIMUM_BATCH_COUNT);
  });

  test('with one batch more is refused', async () => {
    await expect(sendBatches(MAXIMUM_BATCH_COUNT + 1)).rejects.toThrow(ReplyTooLargeError);
  });

  test('over the total length is refused', async () => {
    await expect(sendBatches(9, MAXIMUM_REPLY_LENGTH / 8)).rejects.toThrow(ReplyTooLargeError);
  });
});

test('the refusal of a reply names its cause', () => {
  expect(describeError(new ReplyTooLargeError('music/browse'))).toMatch(/too large/);
});

test('too many events during the load start a new connection', async () => {
  let resumeLoad: () => void;
  const { server, session } = await openSimulatedSession((newServer) => {
    resumeLoad = newServer.suspendCommand('players/all');
  });
  for (let index = 0; index <= MAXIMUM_BUFFERED_EVENT_COUNT; index += 1) {
    server.emitEvent('queue_time_updated', 'kitchen', index);
  }
  await jest.advanceTimersByTimeAsync(0);
  resumeLoad();
  await jest.advanceTimersByTimeAsync(1100);

  expect(server.getReceivedArguments('auth')).toHaveLength(2);
  expect(session.playback.getState().isLive).toBe(true);
});

describe('an inline image over the limit', () => {
  const path = 'data:image/png;base64,'.padEnd(MAXIMUM_IMAGE_PATH_LENGTH + 1, 'A');

  test('costs an item only its artwork', () => {
    const album = {
      uri: 'library://album/1',
      item_id: '1',
      provider: 'library',
      name: 'Paper Sun',
      media_type: 'album',
      metadata: { images: [{ type: 'thumb', path }] },
    };
    expect(decodeList(mediaItemSchema, [album])).toMatchObject([
      { name: 'Paper Sun', image: null },
    ]);
  });

  test('is no artwork for a player', () => {
    expect(parseImageUrl(path)).toBeNull();
  });
});
