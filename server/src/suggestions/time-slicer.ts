import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 0.5;

/** Shares the event loop between one long computation and other requests, and ends it once `signal` aborts. */
export class TimeSlicer {
  private sliceEndTime = performance.now() + SLICE_MS;

  constructor(private readonly signal?: AbortSignal) {}

  isSliceOver(): boolean {
    return performance.now() >= this.sliceEndTime;
  }

  async waitForNextSlice(): Promise<void> {
    await setImmediate();
    this.signal?.throwIfAborted();
    this.sliceEndTime = performance.now() + SLICE_MS;
  }

  async visitItems<Item>(
    items: readonly Item[],
    visitItem: (item: Item, index: number) => void,
  ): Promise<void> {
    for (let index = 0; index < items.length; index++) {
      visitItem(items[index], index);
      if (this.isSliceOver()) {
        await this.waitForNextSlice();
      }
    }
  }
}
