import type { Cryptography } from '../platform/cryptography';
import type { Channel, ChannelListener, Peer } from './channel';
import { createClockSynchronizer } from './clock-synchronizer';
import {
  createHelloMessage,
  createStateMessage,
  PLAYER_ROLE,
  type ClientDescription,
} from './dialects';
import { ProtocolError } from './errors';
import type { Identity } from './identity';
import type { Payload, ServerMessage } from './messages';
import { createPairingResponder } from './pairing';
import { createPlayerRole, type PlayerListener } from './player-role';
import type { PlayerState } from './player-state';

export type GoodbyeReason =
  'user_request' | 'restart' | 'another_server' | 'unpaired' | 'pairing_required';

export interface SequenceOptions {
  identity: Identity;
  cryptography: Cryptography;
  client: Omit<ClientDescription, 'clientId'>;
  getPlayerState: () => PlayerState;
  player: PlayerListener;
  /** Called once on an encrypted connection, when the server can be given the pairing token. */
  onPairingPossible: () => void;
}

interface SequenceHost {
  send: Channel['send'];
  /** When the frame that is being handled arrived, before it was decrypted. */
  getReceiveTimeUs: () => number;
  /** Called after the first state report of each activation. Audio can follow. */
  onReady: () => void;
  onReplyTimeout: () => void;
  abortConnection: (reason: GoodbyeReason) => void;
}

/** The message sequence on an established channel: hello, pairing, activation, clock and state. */
export function createMessageSequence(options: SequenceOptions, host: SequenceHost) {
  const { identity, cryptography } = options;
  const playerRole = createPlayerRole(options.player);
  const clock = createClockSynchronizer({
    send: host.send,
    onReplyTimeout: host.onReplyTimeout,
    onBurstCompleted: reportReadiness,
  });
  let link: { peer: Peer; pairing: ReturnType<typeof createPairingResponder> } | null = null;
  let phase: 'inactive' | 'synchronizing' | 'ready' = 'inactive';
  let activeRoles: string[] = [];
  let hasBeenActivated = false;

  function getLink() {
    if (!link) throw new ProtocolError('A message arrived before the channel was established.');
    return link;
  }

  function isPaired(): boolean {
    return getLink().peer.security?.pskCategory === 'longTerm';
  }

  function sendHello() {
    const client = { ...options.client, clientId: identity.clientId };
    host.send(createHelloMessage(getLink().peer.dialect, client, isPaired()));
  }

  function reportState() {
    if (phase !== 'ready') return;
    host.send(createStateMessage(getLink().peer.dialect, options.getPlayerState()));
  }

  function reportReadiness() {
    if (phase !== 'synchronizing') return;
    phase = 'ready';
    reportState();
    host.onReady();
  }

  function suspendPlayer() {
    phase = 'inactive';
    clock.stop();
  }

  function activateRoles(roles: string[]) {
    activeRoles = roles;
    if (!roles.includes(PLAYER_ROLE)) {
      suspendPlayer();
      playerRole.endStream();
    } else if (getLink().peer.security && !isPaired()) {
      host.abortConnection('pairing_required');
    } else if (phase === 'inactive') {
      phase = 'synchronizing';
      clock.startBurst();
      if (clock.hasEstimate()) reportReadiness();
    }
  }

  function handleActivation({ activities, active_roles }: Payload<'server/activate'>) {
    if (activities?.includes('pairing')) {
      activateRoles([]);
      getLink().pairing.offerLongTermPsk();
    } else {
      activateRoles(active_roles ?? activeRoles);
    }
    if (!hasBeenActivated) options.onPairingPossible();
    hasBeenActivated = true;
  }

  function handleMessage(message: ServerMessage) {
    const { peer, pairing } = getLink();
    switch (message.type) {
      case 'server/hello':
        if (peer.security) sendHello();
        else activateRoles(message.payload.active_roles ?? []);
        break;
      case 'server/activate':
        handleActivation(message.payload);
        break;
      case 'server/pair-finalize':
        pairing.completePairing();
        break;
      case 'server/unpair':
        if (!peer.security || !isPaired()) break;
        identity.removePairing(peer.security.serverId);
        host.abortConnection('unpaired');
        break;
      case 'server/time':
        clock.handleReply(message.payload, host.getReceiveTimeUs());
        break;
      default:
        if (phase !== 'inactive') playerRole.handleMessage(message);
    }
  }

  const channelListener: ChannelListener = {
    onEstablished(peer) {
      // After a re-handshake, nothing may be sent until the server activates the roles again.
      suspendPlayer();
      link = { peer, pairing: createPairingResponder(peer, host.send, identity, cryptography) };
      if (!peer.security) sendHello();
    },
    onMessage: handleMessage,
    onAudioFrame(frame) {
      if (phase === 'inactive') return;
      playerRole.handleAudioFrame(frame, getLink().peer.dialect.audioHeaderByteCount);
    },
  };

  return {
    channelListener,
    reportState,
    convertToLocalTime: clock.convertToLocalTime,
    sendGoodbye(reason: GoodbyeReason) {
      if (hasBeenActivated || phase !== 'inactive') {
        host.send({ type: 'client/goodbye', payload: { reason } });
      }
    },
    stop: suspendPlayer,
  };
}
