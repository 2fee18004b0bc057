import Speaker from 'lucide-react-native/icons/speaker';
import { useIsOffline, usePlayback } from '../../connection/session-context';
import { t } from '../../text/translate';
import { EmptyState } from '../../ui/EmptyState';
import { SkeletonRows } from '../../ui/Skeleton';

/** What a list of rooms shows when it has none: its loading, offline or empty state. */
export function NoRooms() {
  const isLoaded = usePlayback((data) => data.isLoaded);
  const isOffline = useIsOffline();
  if (!isLoaded && !isOffline) return <SkeletonRows rowCount={3} hasArtwork />;
  const textKey = isLoaded ? 'rooms.noPlayers' : 'common.notSaved';
  return (
    <EmptyState icon={Speaker} title={t(`${textKey}.title`)} message={t(`${textKey}.message`)} />
  );
}
