import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ROUTE_LIMITS } from '@woolgather/domain/route-limits';
import { LocalRateLimiter } from '../core/rate-limits/local-rate-limiter.ts';
import { RateLimiter } from '../core/rate-limits/rate-limiter.ts';
import { Settings } from '../core/settings.ts';
import { KeyedLimiter } from '../core/work/keyed-limiter.ts';
import { RATE_LIMIT_KEY, type DeclaredLimit } from './access.decorators.ts';
import type { Viewer } from './viewer.ts';

const MAX_WAITING_SIGN_INS = 2000;

/** Applies `@RateLimited`. Runs after `AccessGuard`, which sets `viewer` on the request or the socket. */
@Injectable()
export class RateLimitGuard implements CanActivate {
  // An address's attempts all update one row, so running them together would only fill the pool.
  private readonly addressLimiter = new KeyedLimiter(1, MAX_WAITING_SIGN_INS);

  constructor(
    private readonly reflector: Reflector,
    private readonly settings: Settings,
    private readonly localLimiter: LocalRateLimiter,
    private readonly sharedLimiter: RateLimiter,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const handler = context.getHandler();
    const name = this.reflector.get<DeclaredLimit | undefined>(
      RATE_LIMIT_KEY,
      handler,
    );
    const caller = context.getArgByIndex<{ viewer?: Viewer; ip: string }>(0);
    if (name === 'signIns') {
      await this.consumeSignIn(caller.ip);
    } else if (name !== undefined) {
      this.localLimiter.consumeAttempt(
        `${context.getClass().name}.${handler.name}:${caller.viewer?.id ?? caller.ip}`,
        ROUTE_LIMITS[name],
      );
    }
    return true;
  }

  /** This cap also slows password guessing, so it holds across processes. */
  private async consumeSignIn(address: string): Promise<void> {
    const maxCount = this.settings.guestRequestsPerMinute;
    if (maxCount !== null) {
      await this.addressLimiter.runTask(address, () =>
        this.sharedLimiter.consumeAttempt(`address:${address}`, {
          maxCount,
          windowSeconds: 60,
        }),
      );
    }
  }
}
