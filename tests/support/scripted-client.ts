import { openClient } from '../../src/music-assistant/client';
import type { SocketListener } from '../../src/platform/socket';
import { createMemoryEndpoint } from './connect-client';
import { readFrames } from './transcripts';

const [SERVER_INFO] = readFrames('2.11.3', 'server-info.jsonl');

/** An open client whose frames the test writes. Its first request has the message id "1". */
export async function openScriptedClient() {
  let listener: SocketListener;
  const opening = openClient(
    createMemoryEndpoint({
      openSocket(socketListener) {
        listener = socketListener;
        return { send: () => undefined, close: () => undefined };
      },
    }),
  );
  const sendText = (text: string) => listener.onMessage(text);
  sendText(JSON.stringify(SERVER_INFO));
  return { client: await opening, sendText };
}
