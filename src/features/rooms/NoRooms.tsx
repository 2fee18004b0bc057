import Speaker from 'lucide-react-native/icons/speaker';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline, usePlayback } from '../../connection/session-context';
import { t } from '../../text/translate';
import { EmptyState } from '../../ui/EmptyState';
import { SkeletonRows } from '../../ui/Skeleton';
import { spacing } from '../../ui/tokens';

function RowSkeleton() {
  return (
    <View style={styles.skeleton}>
      <SkeletonRows rowCount={3} hasArtwork />
    </View>
  );
}

/** What a list of rooms shows when it has none: its loading, offline or empty state. */
export function NoRooms({ skeleton = <RowSkeleton /> }: { skeleton?: ReactNode }) {
  const isLoaded = usePlayback((data) => data.isLoaded);
  const isOffline = useIsOffline();
  if (!isLoaded && !isOffline) return skeleton;
  const textKey = isLoaded ? 'rooms.noPlayers' : 'common.notSaved';
  return (
    <EmptyState icon={Speaker} title={t(`${textKey}.title`)} message={t(`${textKey}.message`)} />
  );
}

// The screen and the skeleton both have the screen margin.
const styles = StyleSheet.create({ skeleton: { marginHorizontal: -spacing.screen } });
