import { getVisiblePlayers } from '../../connection/rooms';
import { getRoomSelection } from '../../connection/selected-room';
import type { Session } from '../../connection/session';
import type { Client } from '../../music-assistant/client';
import { getSendspinRoute, pairPhonePlayer } from '../../music-assistant/sendspin-proxy';
import { createAudioScheduler, UPDATE_INTERVAL_MS } from '../../sendspin/audio/audio-scheduler';
import { openSendspinConnection } from '../../sendspin/connection';
import { getLocalTimeUs } from '../../sendspin/monotonic-clock';
import { getGain } from '../../sendspin/player-state';
import { t } from '../../text/translate';
import { createCodecSelector } from './codec-selection';
import { connectMediaControls } from './media-controls';
import { createOutputController } from './output-controller';
import type { PhoneContext } from './phone-context';
import { getPhoneName } from './phone-name';
import { createPlaybackController } from './playback-controller';
import type { PlayerResources } from './player-resources';
import { createPlayerStateStore } from './player-state-store';

export { loadPlayerResources } from './player-resources';

function selectAnotherRoom(session: Session, playerId: string) {
  const { store, selectRoom } = getRoomSelection(session);
  const room = getVisiblePlayers(session.playback.getState()).find((player) => player.isAvailable);
  if (room && store.getState().roomId === playerId) selectRoom(room.id);
}

/** The phone as a player of one session. It outlives its connections, so that it can resume. */
export function createPhonePlayer(context: PhoneContext, resources: PlayerResources) {
  const { session, platform, settings } = context;
  const { identity, cryptography, audio } = resources;
  const playerId = identity.clientId;
  const codecSelector = createCodecSelector(platform.networkMonitor);
  const stateStore = createPlayerStateStore(context);
  const output = createOutputController(audio.session, {
    getGain: () => getGain(stateStore.getState()),
    onRefused: () => playback.handleOutputRefusal(),
  });
  const playback = createPlaybackController(session, playerId, output, stateStore);
  const subscriptions = [
    audio.session.subscribe(playback.handleSessionEvent),
    stateStore.subscribe(output.updateGain),
    connectMediaControls(session, playerId, audio.mediaControls, playback),
  ];
  let isDisposed = false;

  // The server hides an app's player from every list, the app's own included.
  session.playback.overridePlayer(playerId, { name: t('phone.thisPhone'), isHidden: false });

  /** Rejects when the connection fails, and resolves when `signal` has closed it. */
  async function runConnection(client: Client, signal: AbortSignal, onReady: () => void) {
    const { promise, resolve, reject } = Promise.withResolvers<undefined>();
    const offer = codecSelector.createOffer();
    let updateTimer: ReturnType<typeof setInterval> | undefined;

    const scheduler = createAudioScheduler({
      bufferCapacityBytes: offer.bufferCapacityBytes,
      getLocalTimeUs,
      getDueTimeUs: (timestampUs) =>
        connection.convertToLocalTime(timestampUs) - stateStore.getState().delayMs * 1000,
      isGrouped: playback.isGrouped,
      onDecodeFailure(codec) {
        codecSelector.recordFailure(codec);
        reject(new Error(`A batch of ${codec} audio did not decode.`));
      },
    });

    function updateScheduler() {
      scheduler.setOutput(output.getOutput());
      scheduler.update().catch(reject);
    }

    function stopAudio() {
      clearInterval(updateTimer);
      scheduler.clearAudio();
      scheduler.setOutput(null);
    }

    const connection = openSendspinConnection({
      ...getSendspinRoute(client),
      identity,
      cryptography,
      client: { ...offer, name: getPhoneName(settings.phoneName.getState(), platform) },
      getPlayerState: stateStore.getState,
      onPairingPossible: () => void pairPhonePlayer(client, identity.pairingToken).catch(reject),
      onFailure: reject,
      onReady() {
        playback.handleReady();
        onReady();
      },
      player: {
        onAudioChunk: scheduler.addChunk,
        onStreamClear: scheduler.clearAudio,
        onStateCommand(change) {
          if (change.isMuted === false) playback.handleUnmute();
          stateStore.applyChange(change);
        },
        onStreamStart() {
          playback.handleStreamStart();
          updateTimer = setInterval(updateScheduler, UPDATE_INTERVAL_MS);
        },
        onStreamEnd() {
          stopAudio();
          playback.handleStreamEnd();
        },
      },
    });
    const unsubscribe = stateStore.subscribe(connection.reportState);
    signal.addEventListener('abort', () => resolve(undefined));

    try {
      await promise;
    } finally {
      unsubscribe();
      connection.close(isDisposed ? 'user_request' : 'restart');
      stopAudio();
      if (!isDisposed) playback.handleDisconnect();
    }
  }

  return {
    runConnection,
    dispose() {
      isDisposed = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      playback.dispose();
      session.playback.overridePlayer(playerId, { isHidden: true });
      if (!settings.isPhonePlayerEnabled.getState()) selectAnotherRoom(session, playerId);
    },
  };
}

export type PhonePlayer = ReturnType<typeof createPhonePlayer>;
