import { base64urlnopad } from '@scure/base';
import type { Cryptography } from '../platform/cryptography';
import type { Channel, Peer } from './channel';
import type { Identity } from './identity';
import { KEY_BYTE_COUNT } from './noise/handshake';

/** Answers the server's pairing attempts during one handshake's lifetime. */
export function createPairingResponder(
  { dialect, security }: Peer,
  send: Channel['send'],
  identity: Identity,
  cryptography: Cryptography,
) {
  let attemptCount = 0;
  let offeredPsk: Uint8Array | null = null;

  return {
    offerLongTermPsk() {
      attemptCount += 1;
      // Only a server that was given the pairing token can have used the pairing PSK.
      if (security?.pskCategory !== 'pairing') {
        send({ type: 'pair/abort', payload: { reason: 'method_not_supported' } });
        return;
      }
      if (dialect.sendsPairInit) {
        send({ type: 'client/pair-init', payload: { pairing_index: attemptCount } });
      }
      offeredPsk = cryptography.getRandomBytes(KEY_BYTE_COUNT);
      send({
        type: 'client/pair-finalize',
        payload: { long_term_psk: base64urlnopad.encode(offeredPsk) },
      });
    },

    completePairing() {
      if (security && offeredPsk) identity.savePairing(security.serverId, offeredPsk);
      offeredPsk = null;
    },
  };
}
