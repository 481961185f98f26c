import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard.ts';
import { Authenticator } from './authenticator.ts';
import { RateLimitGuard } from './rate-limit.guard.ts';
import { SessionsService } from './sessions.service.ts';
import { TokenSigner } from './token-signer.ts';

@Module({
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_GUARD, useClass: RateLimitGuard },
    Authenticator,
    SessionsService,
    TokenSigner,
  ],
  exports: [Authenticator, SessionsService, TokenSigner],
})
export class AccessModule {}
