import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useStore } from 'zustand';
import { useCanSendCommands, usePlayback, useSession } from '../../connection/session-context';
import { t } from '../../text/translate';
import { PillButton } from '../../ui/PillButton';
import { getPausableIds, getPauseAll } from './pause-all';

export function PauseAllButton() {
  const { store, pauseAll, resumeAll } = getPauseAll(useSession());
  const canSendCommands = useCanSendCommands();
  const canPause = usePlayback((data) => getPausableIds(data).length > 0);
  const canResume = useStore(store, (state) => state.pausedIds.length > 0);
  if (!canPause && !canResume) return null;

  return (
    <PillButton
      icon={canPause ? Pause : Play}
      label={canPause ? t('rooms.pauseAll') : t('rooms.resume')}
      disabled={!canSendCommands}
      onPress={canPause ? pauseAll : resumeAll}
    />
  );
}
