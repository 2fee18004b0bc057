import type { AudioFormat } from '../../music-assistant/queue';
import { joinDetails } from '../../text/join-details';
import { t } from '../../text/translate';

const LOSSLESS_CODEC = /^(flac|alac|wav|aiff|ape|wavpack|dsf|pcm|[sf]\d+[lb]e)/;

/** "FLAC · 24-bit · 96 kHz" or "MP3 · 192 kbps". A lossy codec has no bit depth of its own. */
export function describeAudioFormat(format: AudioFormat | null): string {
  if (!format?.codec) return '';
  const { codec, bitDepth, sampleRateHz, bitRateKbps } = format;
  const details = LOSSLESS_CODEC.test(codec)
    ? [
        bitDepth && t('player.bitDepth', { bitDepth }),
        sampleRateHz && t('player.sampleRate', { kilohertz: sampleRateHz / 1000 }),
      ]
    : [bitRateKbps && t('player.bitRate', { kbps: bitRateKbps })];
  return joinDetails([codec.toUpperCase(), ...details]);
}
