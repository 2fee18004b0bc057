import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Speaker from 'lucide-react-native/icons/speaker';
import { darkTheme } from '../../src/ui/tokens';
import { showsOutdatedMarker } from '../stand-ins/memory-surfaces';
import { Cover, getBackground, OutdatedMarker, type SurfaceProps } from './parts';

const COVER_SIZES = { small: 60, medium: 112 };

export function WidgetPreview(props: SurfaceProps & { size: keyof typeof COVER_SIZES }) {
  const { snapshot, artworkFiles, now, openLink, size } = props;
  const label = `Widget, ${size}`;
  if (!snapshot) {
    return (
      <section aria-label={label} className={`widget ${size} empty`}>
        <Speaker size={28} color={darkTheme.colors.accent} />
        <span className="titles">
          <strong>No room yet</strong>
          <small className="secondary">Open the app to choose one.</small>
        </span>
      </section>
    );
  }

  const { track } = snapshot;
  const isOutdated = showsOutdatedMarker(snapshot, now);
  const BadgeIcon = track?.isPlaying ? Pause : Play;
  return (
    <button
      aria-label={label}
      className={`widget ${size}`}
      style={{ background: getBackground(snapshot) }}
      onClick={() => openLink(snapshot.link)}
    >
      <Cover track={track} artworkFiles={artworkFiles} size={COVER_SIZES[size]} />
      <span className="titles">
        <b style={{ color: snapshot.colors.accent }}>{snapshot.roomName}</b>
        <strong>{track?.title ?? 'Nothing playing'}</strong>
        {(size === 'medium' || !isOutdated) && <span className="secondary">{track?.artist}</span>}
        {isOutdated && <OutdatedMarker />}
      </span>
      {track && (size === 'small' || !isOutdated) && (
        <span className="badge">
          <BadgeIcon size={16} color="currentColor" fill="currentColor" />
        </span>
      )}
    </button>
  );
}
