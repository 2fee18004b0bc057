import * as fc from 'fast-check';
import { createMemoryEndpoint } from '../../tests/support/connect-client';
import { readFrames } from '../../tests/support/transcripts';
import { openClient } from './client';
import { CommandError, ConnectionClosedError, TimeoutError } from './errors';

const SERVER_INFO = readFrames('2.11.3', 'server-info.jsonl')[0];

/** A peer that the test answers frame by frame. */
function createPeer() {
  let listener;
  const socket = { send: jest.fn(), close: jest.fn() };
  const opening = openClient(
    createMemoryEndpoint({
      openSocket(socketListener) {
        listener = socketListener;
        return socket;
      },
    }),
  );
  return {
    opening,
    socket,
    sendFrame: (frame) =>
      listener.onMessage(typeof frame === 'string' ? frame : JSON.stringify(frame)),
    closeSocket: () => listener.onClose(''),
  };
}

async function openPeer() {
  const peer = createPeer();
  peer.sendFrame(SERVER_INFO);
  return { ...peer, client: await peer.opening };
}

beforeEach(() => jest.useFakeTimers());

describe('handshake', () => {
  test.each([
    ['serverTooOld', { ...SERVER_INFO, schema_version: 27 }],
    ['appTooOld', { ...SERVER_INFO, schema_version: 400, min_supported_schema_version: 153 }],
    ['notMusicAssistant', { type: 'auth_required' }],
    ['notMusicAssistant', '<html>'],
  ])('fails with %s', async (failure, firstFrame) => {
    const peer = createPeer();
    peer.sendFrame(firstFrame);
    await expect(peer.opening).rejects.toMatchObject({ failure });
  });

  test('accepts a newer server that still supports this client', async () => {
    const peer = createPeer();
    peer.sendFrame({ ...SERVER_INFO, schema_version: 400 });
    expect((await peer.opening).capabilities.canPageDetailLists).toBe(true);
  });

  test('closes a socket that stays silent for 10 s', async () => {
    const peer = createPeer();
    jest.advanceTimersByTime(10_000);
    await expect(peer.opening).rejects.toBeInstanceOf(TimeoutError);
    expect(peer.socket.close).toHaveBeenCalled();
  });
});

describe('requests', () => {
  test('replies in any order reach their own requests', async () => {
    await fc.assert(
      fc.property(fc.shuffledSubarray([1, 2, 3, 4, 5], { minLength: 5 }), async (order) => {
        const { client, sendFrame } = await openPeer();
        const results = order.map(() => client.sendCommand('info'));
        for (const id of order) sendFrame({ message_id: String(id), result: id });
        expect(await Promise.all(results)).toEqual([1, 2, 3, 4, 5]);
      }),
    );
  });

  test('partial batches are joined in order', async () => {
    await fc.assert(
      fc.property(fc.array(fc.array(fc.nat()), { minLength: 1 }), async (batches) => {
        const { client, sendFrame } = await openPeer();
        const result = client.sendCommand('list');
        batches.forEach((batch, index) =>
          sendFrame({ message_id: '1', result: batch, partial: index < batches.length - 1 }),
        );
        expect(await result).toEqual(batches.flat());
      }),
    );
  });

  test('a partial batch restarts the timeout', async () => {
    const { client, sendFrame } = await openPeer();
    const result = client.sendCommand('list');
    jest.advanceTimersByTime(9000);
    sendFrame({ message_id: '1', result: [1], partial: true });
    jest.advanceTimersByTime(9000);
    sendFrame({ message_id: '1', result: [], partial: false });
    expect(await result).toEqual([1]);
  });

  test('a request times out after 10 s', async () => {
    const { client } = await openPeer();
    const result = client.sendCommand('info');
    jest.advanceTimersByTime(10_000);
    await expect(result).rejects.toBeInstanceOf(TimeoutError);
  });

  test('an error frame keeps the code and the text', async () => {
    const { client, sendFrame } = await openPeer();
    const result = client.sendCommand('info');
    sendFrame({ message_id: '1', error_code: 22, details: 'Not allowed.' });
    await expect(result).rejects.toEqual(new CommandError('info', 22, 'Not allowed.'));
    await expect(result).rejects.toMatchObject({ code: 22, details: 'Not allowed.' });
  });

  test('a closed socket rejects every pending request', async () => {
    const { client, closeSocket } = await openPeer();
    const results = Promise.allSettled([client.sendCommand('a'), client.sendCommand('b')]);
    closeSocket();
    expect(await results).toEqual(
      Array(2).fill({ status: 'rejected', reason: new ConnectionClosedError() }),
    );
  });

  test('an arbitrary frame does not disturb a pending request', async () => {
    await fc.assert(
      fc.property(fc.oneof(fc.json(), fc.string()), async (text) => {
        const { client, sendFrame } = await openPeer();
        const result = client.sendCommand('info');
        sendFrame(text);
        sendFrame({ message_id: '1', result: 'expected' });
        expect(await result).toBe('expected');
      }),
    );
  });
});
