import { getNowPlaying } from '../../connection/now-playing';
import { useCanSendCommands, usePlayback, useSession } from '../../connection/session-context';
import { useCapabilities } from '../../connection/use-capabilities';
import type { SleepTimer } from '../../music-assistant/sleep-timer';
import { useEntry } from '../../navigation/navigator';
import type { SheetParams } from '../../navigation/routes';
import { Sheet } from '../../navigation/Sheet';
import { t } from '../../text/translate';
import { Row } from '../../ui/Row';
import { setSleepTimer, useSleepTimerRemaining } from './sleep-timer';

const DURATIONS_IN_MINUTES = [15, 30, 45, 60, 90];

export function SleepTimerSheet({ roomId }: SheetParams['sleepTimer']) {
  const { close } = useEntry();
  const session = useSession();
  const canSendCommands = useCanSendCommands();
  const canSleepAtEndOfItem = useCapabilities()?.canSleepAtEndOfItem;
  const remaining = useSleepTimerRemaining(roomId);
  const hasItemEnd = usePlayback((data) => {
    const nowPlaying = getNowPlaying(data, roomId);
    return nowPlaying?.kind !== 'external' && Boolean(nowPlaying?.durationSeconds);
  });

  function renderOption(title: string, timer: SleepTimer | null) {
    return (
      <Row
        key={title}
        title={title}
        titleColor={timer === null ? 'danger' : undefined}
        disabled={!canSendCommands}
        onPress={() => {
          close();
          void setSleepTimer(session, roomId, timer);
        }}
      />
    );
  }

  return (
    <Sheet
      title={t('player.sleepTimer.title')}
      subtitle={remaining ? t('player.sleepTimer.stopsIn', { duration: remaining }) : undefined}
    >
      {remaining !== null && renderOption(t('player.sleepTimer.turnOff'), null)}
      {DURATIONS_IN_MINUTES.map((minutes) =>
        renderOption(t('player.sleepTimer.minutes', { minutes }), minutes * 60),
      )}
      {canSleepAtEndOfItem &&
        hasItemEnd &&
        renderOption(t('player.sleepTimer.endOfItem'), 'endOfItem')}
    </Sheet>
  );
}
