import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.ts';
import { PushModule } from '../push/push.module.ts';
import { CodesService } from './codes.service.ts';
import { PasswordChecker } from './password-checker.ts';
import { PasswordsController } from './passwords.controller.ts';
import { PasswordsService } from './passwords.service.ts';
import { SignInController } from './sign-in.controller.ts';
import { SignInService } from './sign-in.service.ts';
import { VerificationController } from './verification.controller.ts';
import { VerificationService } from './verification.service.ts';

@Module({
  imports: [AccessModule, PushModule],
  controllers: [SignInController, VerificationController, PasswordsController],
  providers: [
    CodesService,
    PasswordChecker,
    PasswordsService,
    SignInService,
    VerificationService,
  ],
  exports: [PasswordChecker],
})
export class AuthModule {}
