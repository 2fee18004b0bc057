import { CHANNEL_COUNT, SAMPLE_RATE } from '../platform/audio';
import { BIT_DEPTH } from './audio/stream-format';
import type { ClientMessage } from './messages';
import type { Codec, PlayerState } from './player-state';

export const PLAYER_ROLE = 'player@v1';
export const PROTOCOL_VERSION = 1;

/** Covers activating the audio session, starting the output and decoding the first batch. */
const REQUIRED_LEAD_TIME_MS = 400;
const MINIMUM_BUFFER_MS = 1000;
const VOLUME_COMMANDS = ['volume', 'mute'];

export interface ClientDescription {
  clientId: string;
  name: string;
  /** Preferred first. */
  codecs: Codec[];
  bufferCapacityBytes: number;
}

/** What differs between the protocol revisions that Music Assistant has shipped. */
export interface Dialect {
  name: 'plain' | 'noise-9' | 'noise-rc';
  audioHeaderByteCount: number;
  sendsPairInit: boolean;
  hasFragmentFlags: boolean;
  getHelloFields: (clientId: string, isPaired: boolean) => object;
  /** Omitted where `client/state` lists every command. */
  helloCommands?: string[];
  readinessFields: object;
  getDelayFields: (delayMs: number) => object;
}

/** Music Assistant 2.8 and 2.9. */
export const PLAIN_DIALECT: Dialect = {
  name: 'plain',
  audioHeaderByteCount: 9,
  sendsPairInit: false,
  hasFragmentFlags: false,
  getHelloFields: (clientId) => ({ client_id: clientId, version: PROTOCOL_VERSION }),
  helloCommands: VOLUME_COMMANDS,
  readinessFields: { state: 'synchronized' },
  getDelayFields: (delayMs) => ({
    static_delay_ms: delayMs,
    supported_commands: ['set_static_delay'],
  }),
};

/** Music Assistant 2.10.0 to 2.10.6. */
export const NOISE_9_DIALECT: Dialect = {
  ...PLAIN_DIALECT,
  name: 'noise-9',
  getHelloFields: (_clientId, isPaired) => ({
    trust_level: isPaired ? 'user' : 'none',
    unpaired_access: { enabled: false },
    supported_pair_methods: [{ method: 'pairing_psk' }],
  }),
  readinessFields: { available: true },
};

/** Music Assistant 2.10.7 and later: release candidates 1 and 2 of the specification. */
export const NOISE_RC_DIALECT: Dialect = {
  name: 'noise-rc',
  audioHeaderByteCount: 13,
  sendsPairInit: true,
  hasFragmentFlags: true,
  getHelloFields: () => ({
    unpaired_access: { enabled: false },
    supported_pair_methods: { pairing_psk: {} },
  }),
  readinessFields: { available: true },
  getDelayFields: (delayMs) => ({
    output_delay_ms: delayMs,
    supported_commands: [...VOLUME_COMMANDS, 'set_output_delay'],
  }),
};

export function createHelloMessage(
  dialect: Dialect,
  client: ClientDescription,
  isPaired: boolean,
): ClientMessage {
  return {
    type: 'client/hello',
    payload: {
      ...dialect.getHelloFields(client.clientId, isPaired),
      name: client.name,
      // Music Assistant pairs a client through its API only when it has this product name.
      device_info: { product_name: 'Mobile Application' },
      supported_roles: [PLAYER_ROLE],
      'player@v1_support': {
        supported_formats: client.codecs.map((codec) => ({
          codec,
          channels: CHANNEL_COUNT,
          sample_rate: SAMPLE_RATE,
          bit_depth: BIT_DEPTH,
        })),
        buffer_capacity: client.bufferCapacityBytes,
        supported_commands: dialect.helloCommands,
      },
    },
  };
}

export function createStateMessage(dialect: Dialect, state: PlayerState): ClientMessage {
  return {
    type: 'client/state',
    payload: {
      ...dialect.readinessFields,
      player: {
        volume: state.volume,
        muted: state.isMuted,
        required_lead_time_ms: REQUIRED_LEAD_TIME_MS,
        min_buffer_ms: MINIMUM_BUFFER_MS,
        ...dialect.getDelayFields(state.delayMs),
      },
    },
  };
}
