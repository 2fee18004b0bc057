import type { MediaItem } from '../../music-assistant/media-item';
import { formatTotalDuration } from '../../text/format-duration';
import { t } from '../../text/translate';

export function isInProgress(item: MediaItem): boolean {
  return !item.isFullyPlayed && (item.resumePositionSeconds ?? 0) > 0;
}

/** "Played", "12 min left" or the whole length of an episode or audiobook. */
export function describeProgress(item: MediaItem): string | null {
  if (item.isFullyPlayed) return t('library.played');
  if (!item.durationSeconds) return null;
  const duration = formatTotalDuration(item.durationSeconds - (item.resumePositionSeconds ?? 0));
  return isInProgress(item) ? t('common.timeLeft', { duration }) : duration;
}
