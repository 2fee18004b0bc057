import { createSecureStore } from '../../dev/stand-ins/memory-services';
import type { AudioChunk } from '../../src/sendspin/audio/stream-format';
import { openSendspinConnection, type ConnectionOptions } from '../../src/sendspin/connection';
import { loadIdentity } from '../../src/sendspin/identity';
import type { Codec } from '../../src/sendspin/player-state';
import { createMemoryStore } from '../../src/storage/memory-store';
import { nodeCryptography } from './node-cryptography';

interface TestClientOptions extends Partial<ConnectionOptions> {
  openSocket: ConnectionOptions['openSocket'];
  codecs?: Codec[];
  secureStore?: ReturnType<typeof createSecureStore>;
  pair?: (clientId: string, pairingToken: string) => unknown;
}

/** Opens a Sendspin connection that records what it receives and plays nothing. */
export async function openTestClient({
  codecs = ['pcm'],
  secureStore = createSecureStore(createMemoryStore()),
  pair,
  ...options
}: TestClientOptions) {
  const identity = await loadIdentity(secureStore, nodeCryptography);
  const state = { volume: 80, isMuted: false, delayMs: 0 };
  const events: string[] = [];
  const chunks: AudioChunk[] = [];
  const errors: Error[] = [];

  const connection = openSendspinConnection({
    identity,
    cryptography: nodeCryptography,
    credential: null,
    isEncrypted: true,
    client: { name: 'Test phone', codecs, bufferCapacityBytes: 2_000_000 },
    getPlayerState: () => state,
    onPairingPossible: () => void pair?.(identity.clientId, identity.pairingToken),
    onReady: () => events.push('ready'),
    onFailure: (error) => errors.push(error),
    player: {
      onStateCommand(change) {
        Object.assign(state, change);
        connection.reportState();
      },
      onStreamStart: () => events.push('streamStart'),
      onAudioChunk: (chunk) => chunks.push(chunk),
      onStreamClear() {
        events.push('streamClear');
        chunks.length = 0;
      },
      onStreamEnd: () => events.push('streamEnd'),
    },
    ...options,
  });
  return { connection, clientId: identity.clientId, secureStore, state, events, chunks, errors };
}
