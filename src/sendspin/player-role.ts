import {
  createChunk,
  parseStreamFormat,
  type AudioChunk,
  type StreamFormat,
} from './audio/stream-format';
import { decodeAudioFrame } from './frames';
import type { Payload, ServerMessage } from './messages';
import type { PlayerState } from './player-state';

export interface PlayerListener {
  onStateCommand: (change: Partial<PlayerState>) => void;
  /** Not called again when the format changes during a stream. */
  onStreamStart: () => void;
  onAudioChunk: (chunk: AudioChunk) => void;
  /** Discards the audio from `fromTimestampUs` on, or all of it. The stream continues. */
  onStreamClear: (fromTimestampUs?: number) => void;
  onStreamEnd: () => void;
}

function includesPlayer(roles: string[] | null | undefined): boolean {
  return roles?.includes('player') ?? true;
}

function decodeStateChange({ player }: Payload<'server/command'>): Partial<PlayerState> {
  const delayMs = player?.output_delay_ms ?? player?.static_delay_ms;
  return {
    ...(typeof player?.volume === 'number' && { volume: player.volume }),
    ...(typeof player?.mute === 'boolean' && { isMuted: player.mute }),
    ...(typeof delayMs === 'number' && { delayMs }),
  };
}

/** Turns the messages and frames of the role `player@v1` into calls of `listener`. */
export function createPlayerRole(listener: PlayerListener) {
  let format: StreamFormat | null = null;

  function endStream() {
    if (!format) return;
    format = null;
    listener.onStreamEnd();
  }

  function startStream({ player }: Payload<'stream/start'>) {
    if (!player) return;
    const wasStreaming = format !== null;
    format = parseStreamFormat(player);
    if (!wasStreaming) listener.onStreamStart();
  }

  return {
    endStream,

    handleMessage({ type, payload }: ServerMessage) {
      if (type === 'server/command') listener.onStateCommand(decodeStateChange(payload));
      else if (type === 'stream/start') startStream(payload);
      else if (type === 'stream/end' && includesPlayer(payload.roles)) endStream();
      else if (type === 'stream/clear' && includesPlayer(payload.roles)) {
        listener.onStreamClear(payload.from_timestamp ?? undefined);
      }
    },

    handleAudioFrame(frame: Uint8Array, headerByteCount: number) {
      if (!format) return;
      const { timestampUs, data } = decodeAudioFrame(frame, headerByteCount);
      listener.onAudioChunk(createChunk(format, timestampUs, data));
    },
  };
}
