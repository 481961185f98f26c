import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard.ts';
import { Authenticator } from './authenticator.ts';
import { RateLimitGuard } from './rate-limit.guard.ts';
import { RequestDeduplicator } from './request-deduplicator.ts';
import { SessionsService } from './sessions.service.ts';
import { TokenSigner } from './token-signer.ts';
import { TombstonesService } from './tombstones.service.ts';

@Module({
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_GUARD, useClass: RateLimitGuard },
    Authenticator,
    RequestDeduplicator,
    SessionsService,
    TokenSigner,
    TombstonesService,
  ],
  exports: [
    Authenticator,
    RequestDeduplicator,
    SessionsService,
    TokenSigner,
    TombstonesService,
  ],
})
export class AccessModule {}
