import { Body, Controller, Post } from '@nestjs/common';
import { sessionSchema, type Session } from '@woolgather/domain/users/records';
import {
  changePasswordSchema,
  resetPasswordSchema,
  sendResetCodeSchema,
  type ChangePasswordRequest,
  type ResetPasswordRequest,
  type SendResetCodeRequest,
} from '@woolgather/domain/users/requests';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { Returns, ReturnsNothing } from '../core/http/decorators.ts';
import { PasswordsService } from './passwords.service.ts';

@Controller('auth')
export class PasswordsController {
  constructor(private readonly passwords: PasswordsService) {}

  @Post('password')
  @Access('member')
  @RateLimited('occasional')
  @ReturnsNothing()
  changePassword(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: changePasswordSchema }) body: ChangePasswordRequest,
  ): Promise<void> {
    return this.passwords.changePassword(viewer, body);
  }

  @Post('reset-code')
  @Access('guest')
  @RateLimited('signIns')
  @ReturnsNothing()
  sendResetCode(
    @Body({ schema: sendResetCodeSchema }) { username }: SendResetCodeRequest,
  ): Promise<void> {
    return this.passwords.sendResetCode(username);
  }

  @Post('reset')
  @Access('guest')
  @RateLimited('signIns')
  @Returns(sessionSchema)
  resetPassword(
    @Body({ schema: resetPasswordSchema }) body: ResetPasswordRequest,
  ): Promise<Session> {
    return this.passwords.resetPassword(body);
  }
}
