import AudioLines from 'lucide-react-native/icons/audio-lines';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { getPositionSeconds } from '../../src/connection/now-playing';
import type { RemoteCommand, SnapshotTrack } from '../../src/platform/surface-messages';
import { formatClockTime } from '../../src/text/format-duration';
import { showsOutdatedMarker, type MemorySurfaces } from '../stand-ins/memory-surfaces';
import { Control, Cover, getBackground, OutdatedMarker, type SurfaceProps } from './parts';

function TrackProgress({ track, now }: { track: SnapshotTrack | null; now: number }) {
  if (!track?.durationSeconds) return null;
  const position = getPositionSeconds({ ...track, rate: track.isPlaying ? 1 : 0 }, now);
  return (
    <div className="progress secondary">
      {formatClockTime(position)}
      <progress value={position} max={track.durationSeconds} />
      {formatClockTime(track.durationSeconds)}
    </div>
  );
}

type ActivityPreviewProps = SurfaceProps & Pick<MemorySurfaces, 'sendCommand'>;

export function ActivityPreview(props: ActivityPreviewProps) {
  const { snapshot, artworkFiles, now, openLink, sendCommand } = props;
  if (!snapshot) {
    return (
      <section aria-label="Live activity" className="activity absent secondary">
        No live activity. It starts when a watched room plays.
      </section>
    );
  }

  const { track, accountId, roomId } = snapshot;
  const isOutdated = showsOutdatedMarker(snapshot, now);
  const PlaybackIcon = track?.isPlaying ? AudioLines : Pause;
  const StatusIcon = isOutdated ? ClockAlert : PlaybackIcon;
  const sendAction = (action: RemoteCommand['action']) =>
    void sendCommand({ source: 'liveActivity', action, accountId, roomId });

  return (
    <section aria-label="Live activity">
      <button
        className="island"
        aria-label="Dynamic Island"
        onClick={() => openLink(snapshot.link)}
      >
        <Cover track={track} artworkFiles={artworkFiles} size={24} />
        <StatusIcon size={20} color={isOutdated ? 'currentColor' : snapshot.colors.accent} />
      </button>
      <div className="activity" style={{ background: getBackground(snapshot) }}>
        <div className="activity-main">
          <Cover track={track} artworkFiles={artworkFiles} size={52} />
          <div className="titles">
            <strong>{track?.title ?? 'Nothing playing'}</strong>
            <div className="subtitle secondary">
              {track?.artist && <span>{track.artist}</span>}
              <span>{snapshot.roomName}</span>
            </div>
          </div>
          <Control
            label={track?.isPlaying ? 'Pause' : 'Play'}
            icon={track?.isPlaying ? Pause : Play}
            isEnabled={track?.canPlayPause}
            onPress={() => sendAction(track?.isPlaying ? 'pause' : 'play')}
          />
          <Control
            label="Next"
            icon={SkipForward}
            isEnabled={track?.canSkipToNext}
            onPress={() => sendAction('next')}
          />
        </div>
        {isOutdated ? <OutdatedMarker /> : <TrackProgress track={track} now={now} />}
      </div>
    </section>
  );
}
