export interface TimedLine {
  startSeconds: number;
  text: string;
}

const LEADING_TIMESTAMPS = /^(?:\s*\[\d+:\d{1,2}(?:[.:]\d+)?\])+/;
const TIMESTAMP = /(\d+):(\d{1,2})(?:[.:](\d+))?/g;
const WORD_TIMESTAMP = /<\d+:\d{1,2}(?:[.:]\d+)?>/g;
const OFFSET_TAG = /\[offset:\s*([+-]?\d+)\s*\]/i;

/** Returns the lines of an LRC document in time order. Tags and lines with no timestamp are omitted. */
export function parseLrc(lrc: string): TimedLine[] {
  // A positive offset makes the lines appear earlier.
  const offsetSeconds = Number(OFFSET_TAG.exec(lrc)?.[1] ?? 0) / 1000;
  return lrc
    .split(/\r\n?|\n/)
    .flatMap((line) => {
      const prefix = LEADING_TIMESTAMPS.exec(line)?.[0] ?? '';
      const text = line.slice(prefix.length).replace(WORD_TIMESTAMP, '').trim();
      return Array.from(prefix.matchAll(TIMESTAMP), ([, minutes, seconds, fraction]) => ({
        startSeconds: Math.max(
          0,
          Number(minutes) * 60 + Number(seconds) + Number(`0.${fraction ?? 0}`) - offsetSeconds,
        ),
        text,
      }));
    })
    .sort((first, second) => first.startSeconds - second.startSeconds);
}
