import { base64urlnopad } from '@scure/base';
import * as v from 'valibot';
import type { Cryptography } from '../platform/cryptography';
import type { SecureStore } from '../platform/storage';
import { ProtocolError } from './errors';
import { createKeyPair, KEY_BYTE_COUNT, type KeyPair } from './noise/handshake';
import { encodePairingToken, getPskId, SENTINEL_PSK, type PreSharedKey } from './pre-shared-keys';

const STORE_KEY = 'sendspin.identity';
/** The oldest pairing beyond this count is dropped. Its server pairs again when it is next used. */
const MAXIMUM_PAIRING_COUNT = 16;

const keySchema = v.pipe(v.string(), v.regex(/^[\w-]{42}[AEIMQUYcgkosw048]$/));
const recordSchema = v.object({
  version: v.literal(1),
  privateKey: keySchema,
  pairingPsk: keySchema,
  pairings: v.array(v.object({ serverId: v.string(), psk: keySchema })),
});

type IdentityRecord = v.InferOutput<typeof recordSchema>;

export type IdentityStore = Pick<SecureStore, 'get' | 'set'>;

export interface Identity {
  /** The public key in base64url. Music Assistant uses it as the player id. */
  clientId: string;
  keyPair: KeyPair;
  pairingToken: string;
  /** Throws when `pskId` names the long-term key of another server than `serverId`. */
  findPsk: (pskId: string, serverId: string) => PreSharedKey | undefined;
  /** Takes effect at once, and is stored in the background. */
  savePairing: (serverId: string, psk: Uint8Array) => void;
  removePairing: (serverId: string) => void;
}

async function loadRecord(
  store: IdentityStore,
  cryptography: Cryptography,
): Promise<IdentityRecord> {
  const text = await store.get(STORE_KEY);
  const stored = v.safeParse(v.pipe(v.string(), v.parseJson(), recordSchema), text);
  if (stored.success) return stored.output;

  const createKey = () => base64urlnopad.encode(cryptography.getRandomBytes(KEY_BYTE_COUNT));
  const record: IdentityRecord = {
    version: 1,
    privateKey: createKey(),
    pairingPsk: createKey(),
    pairings: [],
  };
  await store.set(STORE_KEY, JSON.stringify(record));
  return record;
}

/**
 * Reads the phone's keys, creating them on first use. Rejects when the store cannot be read or
 * written, because an identity that is not stored would list the phone again after each launch.
 */
export async function loadIdentity(
  store: IdentityStore,
  cryptography: Cryptography,
): Promise<Identity> {
  const record = await loadRecord(store, cryptography);
  const keyPair = createKeyPair(base64urlnopad.decode(record.privateKey));
  const pairingPsk = base64urlnopad.decode(record.pairingPsk);

  function replacePairings(serverId: string, newPairings: IdentityRecord['pairings']) {
    const otherPairings = record.pairings.filter((pairing) => pairing.serverId !== serverId);
    record.pairings = [...otherPairings, ...newPairings].slice(-MAXIMUM_PAIRING_COUNT);
    // After a failed write, the next launch pairs again.
    store.set(STORE_KEY, JSON.stringify(record)).catch(() => undefined);
  }

  return {
    clientId: base64urlnopad.encode(keyPair.publicKey),
    keyPair,
    pairingToken: encodePairingToken(keyPair.publicKey, pairingPsk),

    findPsk(pskId, serverId) {
      if (pskId === getPskId(SENTINEL_PSK.key)) return SENTINEL_PSK;
      if (pskId === getPskId(pairingPsk)) return { category: 'pairing', key: pairingPsk };
      const pairing = record.pairings.find(
        ({ psk }) => getPskId(base64urlnopad.decode(psk)) === pskId,
      );
      if (!pairing) return undefined;
      if (pairing.serverId !== serverId) {
        throw new ProtocolError(`Server ${serverId} named the PSK of server ${pairing.serverId}.`);
      }
      return { category: 'longTerm', key: base64urlnopad.decode(pairing.psk) };
    },

    savePairing: (serverId, psk) =>
      replacePairings(serverId, [{ serverId, psk: base64urlnopad.encode(psk) }]),
    removePairing: (serverId) => replacePairings(serverId, []),
  };
}
