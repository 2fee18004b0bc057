import type { Client } from '../../music-assistant/client';
import { getSendspinRoute, pairPhonePlayer } from '../../music-assistant/sendspin-proxy';
import { openSendspinConnection } from '../../sendspin/connection';
import { getGain, type Codec } from '../../sendspin/player-state';
import { t } from '../../text/translate';
import { createAudioPipeline } from './audio-pipeline';
import { createCodecSelector } from './codec-selection';
import { selectAnotherRoom } from './deselect-phone';
import { connectMediaControls } from './media-controls';
import { createOutputController } from './output-controller';
import type { PhoneContext } from './phone-context';
import { getPhoneName } from './phone-name';
import { createPlaybackController } from './playback-controller';
import type { PlayerResources } from './player-resources';
import { createPlayerStateStore } from './player-state-store';

export { loadPlayerResources } from './player-resources';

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
  const pipeline = createAudioPipeline(playback, output, stateStore);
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

    function handleDecodeFailure(codec: Codec) {
      codecSelector.recordFailure(codec);
      pipeline.clearAudio();
      reject(new Error(`A batch of ${codec} audio did not decode.`));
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
        onAudioChunk: pipeline.addChunk,
        onStreamClear: pipeline.clearAudio,
        onStateCommand(change) {
          if (change.isMuted === false) playback.handleUnmute();
          stateStore.applyChange(change);
        },
        onStreamStart() {
          pipeline.startStream({
            convertToLocalTime: connection.convertToLocalTime,
            onDecodeFailure: handleDecodeFailure,
            onOutputFailure: reject,
          });
          playback.handleStreamStart();
        },
        onStreamEnd: playback.handleStreamEnd,
      },
    });
    const unsubscribe = stateStore.subscribe(connection.reportState);
    signal.addEventListener('abort', () => resolve(undefined));

    try {
      await promise;
    } finally {
      unsubscribe();
      connection.close(isDisposed ? 'user_request' : 'restart');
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
