import * as v from 'valibot';
import { decodeValue } from '../music-assistant/decoding';
import { createHttpEndpoint, type Endpoint } from '../music-assistant/endpoint';
import { CommandError } from '../music-assistant/errors';
import { createRandomToken, type RandomSource } from '../platform/random';
import type { Socket, SocketListener } from '../platform/socket';
import { HubError } from './errors';
import type { HubClient } from './hub-client';
import type { HubNetwork } from './network';

const ADD_ON_SLUGS = ['', '_beta', '_nightly', '_dev'].map(
  (suffix) => `d5369777_music_assistant${suffix}`,
);
/** A session expires 15 minutes after its last use. Frames on an open socket do not count. */
const SESSION_RENEWAL_INTERVAL_MS = 60_000;

const addOnSchema = v.object({
  state: v.string(),
  ingress_url: v.pipe(v.string(), v.regex(/^\/api\/hassio_ingress\/[\w-]+\/$/)),
});

function callSupervisor(hub: HubClient, method: 'get' | 'post', endpoint: string, data?: object) {
  return hub.sendCommand('supervisor/api', { method, endpoint, data });
}

/** Resolves to null when the add-on is not installed, or the hub has no Supervisor. */
async function getAddOn(hub: HubClient, slug: string) {
  try {
    const addOn = v.safeParse(
      addOnSchema,
      await callSupervisor(hub, 'get', `/addons/${slug}/info`),
    );
    return addOn.success ? addOn.output : null;
  } catch (error) {
    if (error instanceof CommandError) return null;
    throw error;
  }
}

async function findIngressUrl(hub: HubClient): Promise<string> {
  const addOns = await Promise.all(ADD_ON_SLUGS.map((slug) => getAddOn(hub, slug)));
  const runningAddOn = addOns.find((addOn) => addOn?.state === 'started');
  if (runningAddOn) return hub.baseUrl + runningAddOn.ingress_url.slice(0, -1);
  throw new HubError(addOns.some(Boolean) ? 'addOnStopped' : 'noAddOn');
}

/** Renews the session while `hub` is open, and closes `hub` when the session has expired. */
async function openIngressSession(hub: HubClient): Promise<string> {
  const { session } = decodeValue(
    v.object({ session: v.string() }),
    await callSupervisor(hub, 'post', '/ingress/session'),
  );
  const timer = setInterval(() => {
    callSupervisor(hub, 'post', '/ingress/validate_session', { session }).catch(hub.close);
  }, SESSION_RENEWAL_INTERVAL_MS);
  void hub.closed.then(() => clearInterval(timer));
  return session;
}

/**
 * On iOS, React Native appends this header to a socket's stored cookies with a comma. A proxy can
 * store one with an image, and the first pair here then becomes part of its value.
 */
function createCookieHeader(session: string): string {
  return `separator=1; ingress_session=${session}`;
}

/** The socket also closes when `hub` does, since nothing renews its session after that. */
function openDependentSocket(
  hub: HubClient,
  openSocket: (listener: SocketListener) => Socket,
  listener: SocketListener,
): Socket {
  let isOpen = true;
  function handleClose(reason: string) {
    if (!isOpen) return;
    close();
    listener.onClose(reason);
  }
  function close() {
    isOpen = false;
    socket.close();
  }
  const socket = openSocket({ ...listener, onClose: handleClose });
  void hub.closed.then(() => handleClose(''));
  return { send: socket.send, close };
}

/**
 * Returns the route to the Music Assistant add-on through `hub`, valid until `hub` closes. The
 * Supervisor identifies the user, so a client on this route sends no token.
 */
export async function openIngressEndpoint(
  platform: HubNetwork & RandomSource,
  hub: HubClient,
): Promise<Endpoint> {
  const ingressUrl = await findIngressUrl(hub);
  const cookie = createCookieHeader(await openIngressSession(hub));
  const ingressClientKey = createRandomToken(platform);
  const openedAt = Date.now();

  let route = createHttpEndpoint(ingressUrl, platform.openSocket, { Cookie: cookie });
  // After a network change another host can have the hub's address, and must not get the cookie.
  void hub.closed.then(() => (route = createHttpEndpoint(ingressUrl, platform.openSocket)));

  return {
    ingressClientKey,
    openSocket(path, listener) {
      const query = path === '/ws' ? `?ingress_client_key=${ingressClientKey}` : '';
      return openDependentSocket(hub, (events) => route.openSocket(path + query, events), listener);
    },
    getImageSource(path) {
      // A new URL makes the views request the images that failed under the previous session.
      const source = route.getImageSource(`${path}&connection=${openedAt}`);
      return source && { ...source, cacheKey: path };
    },
  };
}
