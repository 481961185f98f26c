interface QueueItem {
  id: string;
  queuePosition: number;
}

export function compareQueueItems(first: QueueItem, second: QueueItem): number {
  return (
    first.queuePosition - second.queuePosition ||
    (first.id < second.id ? -1 : 1)
  );
}

/** The positions to store after a drag. Only the moved item changes, unless its new neighbors leave no gap. */
export function getQueueMoves(
  queue: readonly QueueItem[],
  fromIndex: number,
  toIndex: number,
): QueueItem[] {
  if (fromIndex === toIndex) {
    return [];
  }
  const moved = queue[fromIndex];
  const others = queue.filter(item => item !== moved);
  const lower =
    others[toIndex - 1]?.queuePosition ?? queue[0].queuePosition - 2;
  const upper = others[toIndex]?.queuePosition ?? lower + 2;
  const queuePosition = (lower + upper) / 2;
  if (lower < queuePosition && queuePosition < upper) {
    return [{ id: moved.id, queuePosition }];
  }
  return [moved, ...others.slice(toIndex)].map(({ id }, index) => ({
    id,
    queuePosition: lower + index + 1,
  }));
}
