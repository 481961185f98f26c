import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { Settings } from '../settings.ts';
import { RateLimiter } from './rate-limiter.ts';

/** Caps requests per client address on the routes that do work for a guest. */
@Injectable()
export class AddressLimitGuard implements CanActivate {
  constructor(
    private readonly settings: Settings,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const maxCount = this.settings.guestRequestsPerMinute;
    if (maxCount !== null) {
      const { ip } = context.switchToHttp().getRequest<FastifyRequest>();
      await this.rateLimiter.consumeAttempt(`address:${ip}`, {
        maxCount,
        windowSeconds: 60,
      });
    }
    return true;
  }
}
