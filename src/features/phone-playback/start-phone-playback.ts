import { getRetryDelayMs } from '../../connection/connection-machine';
import { getRoomSelection } from '../../connection/selected-room';
import type { Client } from '../../music-assistant/client';
import {
  hasPhonePlayerSupport,
  subscribeToProviderChanges,
} from '../../music-assistant/sendspin-proxy';
import { IncompatibleServerError } from '../../sendspin/errors';
import { deselectDisabledPhone } from './deselect-phone';
import type { PhoneContext } from './phone-context';
import type { PhonePlayer } from './phone-player';
import { getPhoneStatusStore, type PhoneAvailability } from './phone-status';

/** Leaves the first screen the JavaScript thread and the socket. */
const FIRST_ATTEMPT_DELAY_MS = 500;
/** A single failure is usually over before the user could read about it. */
const REPORTED_FAILURE_COUNT = 3;

/**
 * Keeps the phone connected as a player while the session is connected and the setting is on. The
 * server binds a player to an API connection, so each API connection gets its own Sendspin socket.
 */
export function startPhonePlayback(context: PhoneContext) {
  const { session, platform, settings } = context;
  const status = getPhoneStatusStore(session);
  let client: Client | null = null;
  let player: PhonePlayer | null = null;
  let attemptController: AbortController | undefined;
  let attemptTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  const setAvailability = (availability: PhoneAvailability) => status.setState({ availability });

  function handleReady() {
    failureCount = 0;
    setAvailability('ready');
  }

  async function connectPlayer(currentClient: Client, signal: AbortSignal) {
    const isCanceled = () => signal.aborted;
    if (!(await hasPhonePlayerSupport(currentClient))) {
      if (!isCanceled()) setAvailability('unsupported');
      return;
    }
    const { createPhonePlayer, loadPlayerResources } = await import('./phone-player');
    const resources = await loadPlayerResources(context);
    if (isCanceled()) return;
    player ??= createPhonePlayer(context, resources);
    status.setState({ playerId: resources.identity.clientId });
    await player.runConnection(currentClient, signal, handleReady);
  }

  function handleFailure(error: unknown) {
    if (error instanceof IncompatibleServerError) {
      setAvailability('incompatible');
      return;
    }
    failureCount += 1;
    setAvailability(failureCount < REPORTED_FAILURE_COUNT ? 'connecting' : 'failed');
    scheduleAttempt(getRetryDelayMs(failureCount));
  }

  function cancelAttempt() {
    clearTimeout(attemptTimer);
    attemptController?.abort();
  }

  function scheduleAttempt(delayMs: number) {
    cancelAttempt();
    const currentClient = client;
    if (!currentClient) return;
    const { signal } = (attemptController = new AbortController());
    attemptTimer = setTimeout(() => {
      connectPlayer(currentClient, signal).catch((error: unknown) => {
        if (!signal.aborted) handleFailure(error);
      });
    }, delayMs);
  }

  function stopPlayer() {
    player?.dispose();
    player = null;
    status.setState({ playerId: null });
    cancelAttempt();
  }

  function restartConnection() {
    failureCount = 0;
    if (settings.isPhonePlayerEnabled.getState()) {
      setAvailability('connecting');
      scheduleAttempt(player ? 0 : FIRST_ATTEMPT_DELAY_MS);
    } else {
      stopPlayer();
      setAvailability('off');
    }
  }

  function retryAfterFailure() {
    if (failureCount > 0) restartConnection();
  }

  session.onConnection((connection) => {
    client = connection.client;
    subscribeToProviderChanges(client, () => {
      if (status.getState().availability === 'unsupported') restartConnection();
    });
    void client.closed.then(() => {
      if (client !== connection.client) return;
      client = null;
      restartConnection();
    });
    restartConnection();
  });

  const subscriptions = [
    session.playback.subscribe(() => deselectDisabledPhone(context)),
    getRoomSelection(session).store.subscribe(() => deselectDisabledPhone(context)),
    settings.isPhonePlayerEnabled.subscribe(restartConnection),
    // The name is sent only in the hello.
    settings.phoneName.subscribe(restartConnection),
    platform.networkMonitor.subscribe(retryAfterFailure),
    platform.appLifecycle.subscribe(retryAfterFailure),
  ];
  session.onDispose(() => {
    for (const unsubscribe of subscriptions) unsubscribe();
    client = null;
    stopPlayer();
  });
}
