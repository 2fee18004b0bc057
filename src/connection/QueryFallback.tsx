import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { t } from '../text/translate';
import { EmptyState } from '../ui/EmptyState';
import { describeError } from './describe-error';
import { useIsOffline } from './session-context';

interface QueryFallbackProps {
  query: { isPending: boolean; error: Error | null; refetch: () => unknown };
  errorTitle: string;
  skeleton: ReactNode;
  empty: ReactNode;
}

/** What a list shows when it has no rows: its loading, offline, error or empty state. */
export function QueryFallback({ query, errorTitle, skeleton, empty }: QueryFallbackProps) {
  const isOffline = useIsOffline();

  if (isOffline && (query.isPending || query.error)) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('common.notSaved.title')}
        message={t('common.notSaved.message')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        isAnnounced
        icon={CircleAlert}
        title={errorTitle}
        message={describeError(query.error)}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return query.isPending ? skeleton : empty;
}
