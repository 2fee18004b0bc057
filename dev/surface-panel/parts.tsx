import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Music from 'lucide-react-native/icons/music';
import type { PlaybackSnapshot, SnapshotTrack } from '../../src/platform/surface-messages';
import type { IconShape } from '../../src/ui/Icon';
import type { SurfaceState } from '../stand-ins/memory-surfaces';

export interface SurfaceProps {
  snapshot: PlaybackSnapshot | null;
  artworkFiles: SurfaceState['artworkFiles'];
  now: number;
  openLink: (url: string) => void;
}

export function getBackground({ colors }: PlaybackSnapshot): string {
  return `linear-gradient(135deg, ${colors.background}, ${colors.secondaryBackground})`;
}

interface CoverProps extends Pick<SurfaceProps, 'artworkFiles'> {
  track: SnapshotTrack | null;
  size: number;
}

export function Cover({ track, artworkFiles, size }: CoverProps) {
  const source = artworkFiles[track?.artworkFileName ?? ''];
  // Vite resolves a bundled image to its URL.
  const url = source && ('uri' in source ? source.uri : (source.asset as unknown as string));
  const style = { width: size, height: size, borderRadius: Math.min(12, size * 0.22) };
  return url ? (
    <img className="cover" alt="" src={url} style={style} />
  ) : (
    <span className="cover secondary" style={style}>
      <Music size={size * 0.42} color="currentColor" />
    </span>
  );
}

export function OutdatedMarker() {
  return (
    <span className="marker secondary">
      <ClockAlert size={14} color="currentColor" />
      Status may be outdated
    </span>
  );
}

interface ControlProps {
  label: string;
  icon: IconShape;
  isEnabled: boolean | undefined;
  isProminent?: boolean;
  onPress: () => void;
}

export function Control({ label, icon: Shape, isEnabled, isProminent, onPress }: ControlProps) {
  return (
    <button
      className={isProminent ? 'control prominent' : 'control'}
      aria-label={label}
      disabled={!isEnabled}
      onClick={onPress}
    >
      <Shape size={22} color="currentColor" fill="currentColor" />
    </button>
  );
}
