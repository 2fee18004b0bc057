import AudioLines from 'lucide-react-native/icons/audio-lines';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import type { PlaybackSnapshot, WatchState } from '../../src/platform/surface-messages';
import type { IconShape } from '../../src/ui/Icon';
import { darkTheme } from '../../src/ui/tokens';
import type { CommandFields, MemorySurfaces } from '../stand-ins/memory-surfaces';
import { Control } from './parts';

type SendAction = (fields: Omit<CommandFields, 'source'>) => void;

function Notice({ icon: Shape, children }: { icon: IconShape; children: ReactNode }) {
  return (
    <div className="watch-screen notice">
      <Shape size={30} color={darkTheme.colors.textSecondary} />
      {children}
    </div>
  );
}

function RoomList({ state, onSelect }: { state: WatchState; onSelect: (roomId: string) => void }) {
  return (
    <div className="watch-screen rooms">
      {state.rooms.map(({ id, name, isPlaying }) => (
        <button key={id} onClick={() => onSelect(id)}>
          <span>{name}</span>
          {isPlaying && <AudioLines size={15} color={darkTheme.colors.accent} />}
          {id === state.snapshot?.roomId && <Check size={15} color="currentColor" />}
        </button>
      ))}
    </div>
  );
}

interface PlayerProps {
  snapshot: PlaybackSnapshot;
  sendAction: SendAction;
  onOpenRooms: () => void;
}

function Player({ snapshot, sendAction, onOpenRooms }: PlayerProps) {
  const { track, roomId, colors } = snapshot;
  return (
    <div
      className="watch-screen"
      style={{ background: `linear-gradient(${colors.background}, black)` }}
    >
      <button className="room" onClick={onOpenRooms}>
        {snapshot.roomName}
      </button>
      <div className="titles">
        <strong>{track?.title ?? 'Nothing playing'}</strong>
        <span className="secondary">{track?.artist}</span>
      </div>
      <div className="transport">
        <Control
          label="Previous"
          icon={SkipBack}
          isEnabled={track?.canSkipToPrevious}
          onPress={() => sendAction({ action: 'previous', roomId })}
        />
        <Control
          isProminent
          label={track?.isPlaying ? 'Pause' : 'Play'}
          icon={track?.isPlaying ? Pause : Play}
          isEnabled={track?.canPlayPause}
          onPress={() => sendAction({ action: track?.isPlaying ? 'pause' : 'play', roomId })}
        />
        <Control
          label="Next"
          icon={SkipForward}
          isEnabled={track?.canSkipToNext}
          onPress={() => sendAction({ action: 'next', roomId })}
        />
      </div>
      {snapshot.volume !== null && (
        <input
          type="range"
          aria-label="Crown"
          value={snapshot.volume}
          style={{ backgroundSize: `${snapshot.volume}% 100%` }}
          onChange={({ target }) =>
            sendAction({ action: 'setVolume', roomId, volume: target.valueAsNumber })
          }
        />
      )}
    </div>
  );
}

interface WatchPreviewProps extends Pick<MemorySurfaces, 'sendCommand'> {
  publishedState: WatchState | null;
}

export function WatchPreview({ publishedState, sendCommand }: WatchPreviewProps) {
  const [isPhoneInRange, setPhoneInRange] = useState(true);
  const [isListOpen, setListOpen] = useState(false);
  const [commandError, setCommandError] = useState<string | null>(null);
  const [lastReply, setLastReply] = useState<WatchState | null>(null);
  const isReplyNewer = lastReply && lastReply.createdAt > (publishedState?.createdAt ?? 0);
  const state = isReplyNewer ? lastReply : publishedState;

  const sendAction: SendAction = (fields) => {
    const accountId = state?.accountId ?? undefined;
    void sendCommand({ source: 'watch', accountId, ...fields }).then((reply) => {
      setLastReply(reply);
      setCommandError(reply.commandError);
    });
  };

  function selectRoom(roomId: string) {
    sendAction({ action: 'selectRoom', roomId });
    setListOpen(false);
  }

  function renderScreen() {
    if (!isPhoneInRange || !state) {
      return <Notice icon={Smartphone}>Open the app on your phone</Notice>;
    }
    if (commandError !== null) {
      return (
        <Notice icon={CircleAlert}>
          {commandError}
          <button className="room" onClick={() => setCommandError(null)}>
            OK
          </button>
        </Notice>
      );
    }
    if (state.notice !== null) return <Notice icon={CircleAlert}>{state.notice}</Notice>;
    if (isListOpen || !state.snapshot) return <RoomList state={state} onSelect={selectRoom} />;
    return (
      <Player
        snapshot={state.snapshot}
        sendAction={sendAction}
        onOpenRooms={() => setListOpen(true)}
      />
    );
  }

  return (
    <section aria-label="Watch" className="watch">
      {renderScreen()}
      <label className="secondary">
        <input
          type="checkbox"
          checked={isPhoneInRange}
          onChange={({ target }) => setPhoneInRange(target.checked)}
        />
        Phone in range
      </label>
    </section>
  );
}
