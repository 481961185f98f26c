import { Injectable } from '@nestjs/common';
import type { RateLimit } from '@woolgather/domain/limits';
import { addSeconds } from 'date-fns/addSeconds';
import { LRUCache } from 'lru-cache';
import { Clock } from '../clock.ts';
import { RateLimitError } from '../errors.ts';

const MAX_WINDOW_COUNT = 50_000;

interface Window {
  count: number;
  resetAt: Date;
}

/** Counts in this process's memory, so refusing a flood costs no database write. For a quota, use `RateLimiter`. */
@Injectable()
export class LocalRateLimiter {
  private readonly windows = new LRUCache<string, Window>({
    max: MAX_WINDOW_COUNT,
  });

  constructor(private readonly clock: Clock) {}

  /** Counts one attempt for `key`, and throws `RateLimitError` once it exceeds `limit`. */
  consumeAttempt(key: string, limit: RateLimit): void {
    const now = this.clock.now();
    let window = this.windows.get(key);
    if (!window || window.resetAt <= now) {
      window = { count: 0, resetAt: addSeconds(now, limit.windowSeconds) };
      this.windows.set(key, window);
    }
    window.count++;
    if (window.count > limit.maxCount) {
      throw new RateLimitError(now, window.resetAt);
    }
  }
}
