import type { ReactNode } from 'react';
import { CompactEmptyStateContext } from '../../ui/EmptyState';
import { DetailRow } from './DetailRow';

/** Holds a detail screen's skeleton, error or empty state in the height that the header leaves. */
export function DetailFallback({ children }: { children: ReactNode }) {
  return (
    <CompactEmptyStateContext value>
      <DetailRow>{children}</DetailRow>
    </CompactEmptyStateContext>
  );
}
