import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { QueryFallback } from '../../connection/QueryFallback';
import { useCanSendCommands, useSession } from '../../connection/session-context';
import { useRowIndexes } from '../../connection/use-paged-list';
import { t } from '../../text/translate';
import { useBottomInset } from '../../ui/bottom-inset';
import { ReorderableList } from '../../ui/reorder/ReorderableList';
import { SkeletonRows } from '../../ui/Skeleton';
import { playItem } from './queue-actions';
import { getRemainingSeconds } from './queue-rows';
import { QueueRow, type RowStatus } from './QueueRow';
import { QueueSummary } from './QueueSummary';
import { useQueueRows } from './use-queue-rows';

interface QueueListProps {
  queueId: string;
  itemCount: number;
  currentIndex: number;
  lastLockedIndex: number;
}

export function QueueList({ queueId, itemCount, currentIndex, lastLockedIndex }: QueueListProps) {
  const session = useSession();
  const canSendCommands = useCanSendCommands();
  const paddingBottom = useBottomInset();
  const [initialIndex] = useState(Math.max(0, currentIndex));
  const { list, rows, getMovableItem, handleDragChange, handleMove, handleRemove } = useQueueRows(
    queueId,
    itemCount,
    initialIndex,
  );
  const rowIndexes = useRowIndexes(0, rows.rowCount);

  function getRowStatus(index: number): RowStatus {
    if (index < currentIndex) return 'played';
    if (index === currentIndex) return 'current';
    return index <= lastLockedIndex ? 'buffered' : 'upcoming';
  }

  function getMovableName(index: number): string | null {
    const isMovable = canSendCommands && index > lastLockedIndex;
    return isMovable ? (getMovableItem(index)?.name ?? null) : null;
  }

  function renderRow(index: number, _listIndex: number, handle: ReactNode) {
    const item = rows.getItem(index);
    if (item === undefined) return <SkeletonRows rowCount={1} hasArtwork />;
    if (item === null) return null;
    return (
      <QueueRow
        item={item}
        status={getRowStatus(index)}
        handle={handle}
        disabled={!canSendCommands}
        onPlay={() => void playItem(session, queueId, item)}
        onRemove={() => handleRemove(index)}
      />
    );
  }

  return (
    <>
      <QueueSummary
        queueId={queueId}
        itemCount={itemCount}
        remainingCount={Math.max(0, rows.rowCount - currentIndex - 1)}
        remainingSeconds={getRemainingSeconds(rows, currentIndex + 1)}
      />
      {list.isPending && (list.error || !canSendCommands) ? (
        <ScrollView>
          <QueryFallback
            query={list}
            errorTitle={t('queue.loadFailed')}
            skeleton={<SkeletonRows rowCount={8} hasArtwork />}
            empty={null}
          />
        </ScrollView>
      ) : (
        <ReorderableList
          data={rowIndexes}
          keyExtractor={String}
          getMovableName={getMovableName}
          renderRow={renderRow}
          onMove={handleMove}
          onDragChange={handleDragChange}
          firstMovableIndex={lastLockedIndex + 1}
          initialScrollIndex={Math.min(initialIndex, rows.rowCount - 1)}
          onFirstVisibleItemChanged={({ index }) => list.setFirstVisibleIndex(index)}
          paddingBottom={paddingBottom}
        />
      )}
    </>
  );
}
