import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.ts';
import { AuthModule } from '../auth/auth.module.ts';
import { PlatformAuthController } from './platform-auth.controller.ts';
import { PlatformSignInService } from './platform-sign-in.service.ts';
import { SignInRelayService } from './sign-in-relay.service.ts';

@Module({
  imports: [AccessModule, AuthModule],
  controllers: [PlatformAuthController],
  providers: [PlatformSignInService, SignInRelayService],
})
export class PlatformAuthModule {}
