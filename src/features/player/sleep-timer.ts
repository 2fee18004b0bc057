import { useEffect, useState } from 'react';
import { getLeader } from '../../connection/rooms';
import { runCommand } from '../../connection/run-command';
import type { Session } from '../../connection/session';
import { usePlayback } from '../../connection/session-context';
import { sendSleepTimer, type SleepTimer } from '../../music-assistant/sleep-timer';
import { formatTotalDuration } from '../../text/format-duration';
import { t } from '../../text/translate';

const REFRESH_INTERVAL_MS = 15_000;

/** Sets the timer of the room's group. Null clears it. */
export function setSleepTimer(session: Session, roomId: string, timer: SleepTimer | null) {
  const leaderId = getLeader(session.playback.getState(), roomId)?.id ?? roomId;
  return runCommand(session, {
    failureTitle: t('player.sleepTimer.failed'),
    send: (client) => sendSleepTimer(client, leaderId, timer),
  });
}

/** The time until the room's group stops, such as "25 min", or null when it has no timer. */
export function useSleepTimerRemaining(roomId: string): string | null {
  const expiresAt = usePlayback((data) => {
    const serverTime = getLeader(data, roomId)?.sleepTimerExpiresAt ?? null;
    return serverTime === null ? null : serverTime - data.clockOffsetMs;
  });
  const stopsAtEndOfItem = usePlayback((data) => getLeader(data, roomId)?.stopsAtEndOfItem);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (expiresAt === null) return;
    const updateNow = () => setNow(Date.now());
    const frameId = requestAnimationFrame(updateNow);
    const timer = setInterval(updateNow, REFRESH_INTERVAL_MS);
    return () => {
      cancelAnimationFrame(frameId);
      clearInterval(timer);
    };
  }, [expiresAt]);

  if (expiresAt !== null) return formatTotalDuration((expiresAt - now) / 1000);
  // While the item is paused, its end has no time.
  return stopsAtEndOfItem ? t('player.sleepTimer.oneItem') : null;
}
