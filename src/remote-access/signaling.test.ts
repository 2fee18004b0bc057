import * as fc from 'fast-check';
import { openSignaling } from './signaling';

describe('signaling', () => {
  function receiveMessage(text: string) {
    const onFailure = jest.fn();
    const openSocket = jest.fn().mockReturnValue({ send: jest.fn(), close: jest.fn() });
    openSignaling({ openSocket, signalingUrl: '' }, 'ID', { onFailure } as never);
    openSocket.mock.calls[0][1].onMessage(text);
    return onFailure;
  }

  test.each([
    ['Server not found.', 'unknownId'],
    ['Server disconnected', 'serverOffline'],
    ['Too many failed attempts.', 'rateLimited'],
    ['Session not found', 'serviceUnreachable'],
  ])('reads the error "%s" as %s', (error, expectedFailure) => {
    const onFailure = receiveMessage(JSON.stringify({ type: 'error', error }));
    expect(onFailure).toHaveBeenCalledWith(expectedFailure);
  });

  test('ignores an unknown message', async () => {
    await fc.assert(
      fc.property(fc.oneof(fc.json(), fc.string()), (text) => {
        expect(receiveMessage(text)).not.toHaveBeenCalled();
      }),
    );
  });
});
