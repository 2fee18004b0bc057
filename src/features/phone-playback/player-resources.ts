import type { AudioServices } from '../../platform/audio';
import type { Cryptography } from '../../platform/cryptography';
import { loadIdentity, type Identity, type IdentityStore } from '../../sendspin/identity';
import type { PhoneContext } from './phone-context';

export interface PlayerResources {
  audio: AudioServices;
  cryptography: Cryptography;
  identity: Identity;
}

/** By secure store or demo session. Two concurrent first loads would create two identities. */
const identityLoads = new WeakMap<object, Promise<Identity>>();

/** The demo stores nothing. */
const DISCARDING_STORE: IdentityStore = {
  get: () => Promise.resolve(null),
  set: () => Promise.resolve(),
};

function getIdentity({ session, platform }: PhoneContext, cryptography: Cryptography) {
  const owner = session.isDemo ? session : platform.secureStore;
  const store = session.isDemo ? DISCARDING_STORE : platform.secureStore;
  const load = identityLoads.get(owner) ?? loadIdentity(store, cryptography);
  identityLoads.set(owner, load);
  load.catch(() => identityLoads.delete(owner));
  return load;
}

export async function loadPlayerResources(context: PhoneContext): Promise<PlayerResources> {
  const [audio, cryptography] = await Promise.all([
    context.platform.loadAudio(),
    context.platform.loadCryptography(),
  ]);
  return { audio, cryptography, identity: await getIdentity(context, cryptography) };
}
