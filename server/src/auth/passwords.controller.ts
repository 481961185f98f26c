import { Body, Controller, Post, UseGuards } from '@nestjs/common';
import { sessionSchema, type Session } from '@woolgather/domain/users/records';
import {
  changePasswordSchema,
  resetPasswordSchema,
  sendResetCodeSchema,
  type ChangePasswordRequest,
  type ResetPasswordRequest,
  type SendResetCodeRequest,
} from '@woolgather/domain/users/requests';
import { Access, CurrentViewer } from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { Returns, ReturnsNothing } from '../core/http/decorators.ts';
import { AddressLimitGuard } from '../core/rate-limits/address-limit.guard.ts';
import { PasswordsService } from './passwords.service.ts';

@Controller('auth')
export class PasswordsController {
  constructor(private readonly passwords: PasswordsService) {}

  @Post('password')
  @Access('member')
  @ReturnsNothing()
  changePassword(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: changePasswordSchema }) body: ChangePasswordRequest,
  ): Promise<void> {
    return this.passwords.changePassword(viewer, body);
  }

  @Post('reset-code')
  @Access('guest')
  @UseGuards(AddressLimitGuard)
  @ReturnsNothing()
  sendResetCode(
    @Body({ schema: sendResetCodeSchema }) { username }: SendResetCodeRequest,
  ): Promise<void> {
    return this.passwords.sendResetCode(username);
  }

  @Post('reset')
  @Access('guest')
  @UseGuards(AddressLimitGuard)
  @Returns(sessionSchema)
  resetPassword(
    @Body({ schema: resetPasswordSchema }) body: ResetPasswordRequest,
  ): Promise<Session> {
    return this.passwords.resetPassword(body);
  }
}
