import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 0.5;

/** Reading the clock costs as much as a small item, so `mapItems` reads it once for this many. */
const ITEMS_PER_CHECK = 50;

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

  async mapItems<Item, Result>(
    items: readonly Item[],
    convertItem: (item: Item) => Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (const item of items) {
      results.push(convertItem(item));
      if (results.length % ITEMS_PER_CHECK === 0 && this.isSliceOver()) {
        await this.waitForNextSlice();
      }
    }
    return results;
  }
}
