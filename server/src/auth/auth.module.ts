import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.ts';
import { CodeSender } from './code-sender.ts';
import { CodesService } from './codes.service.ts';
import { PasswordChecker } from './password-checker.ts';
import { PasswordsController } from './passwords.controller.ts';
import { PasswordsService } from './passwords.service.ts';
import { SignInController } from './sign-in.controller.ts';
import { SignInService } from './sign-in.service.ts';
import { UserCreator } from './user-creator.ts';
import { VerificationController } from './verification.controller.ts';
import { VerificationService } from './verification.service.ts';
import { Verifiers } from './verifiers.ts';

@Module({
  imports: [AccessModule],
  controllers: [SignInController, VerificationController, PasswordsController],
  providers: [
    CodeSender,
    CodesService,
    PasswordChecker,
    PasswordsService,
    SignInService,
    UserCreator,
    VerificationService,
    Verifiers,
  ],
  exports: [PasswordChecker, UserCreator, Verifiers],
})
export class AuthModule {}
