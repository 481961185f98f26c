import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import {
  codeDeliverySchema,
  currentUserSchema,
  pendingCodeSchema,
  type CodeDelivery,
  type CurrentUser,
  type PendingCode,
} from '@woolgather/domain/users/records';
import {
  changeEmailSchema,
  firstEmailSchema,
  sendCodeSchema,
  verifyCodeSchema,
  type ChangeEmailRequest,
  type FirstEmailRequest,
  type SendCodeRequest,
  type VerifyCodeRequest,
} from '@woolgather/domain/users/requests';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { Returns, ReturnsNothing } from '../core/http/decorators.ts';
import { VerificationService } from './verification.service.ts';

@Controller('auth')
export class VerificationController {
  constructor(private readonly verification: VerificationService) {}

  @Get('code')
  @Access('member')
  @Returns(pendingCodeSchema)
  getPendingCode(@CurrentViewer() viewer: Viewer): Promise<PendingCode> {
    return this.verification.getPendingCode(viewer);
  }

  @Post('code')
  @Access('member')
  @RateLimited('occasional')
  @Returns(codeDeliverySchema)
  sendCode(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: sendCodeSchema }) body: SendCodeRequest,
  ): Promise<CodeDelivery> {
    return this.verification.sendCode(viewer, body);
  }

  @Post('verify')
  @Access('member')
  @RateLimited('occasional')
  @Returns(currentUserSchema)
  confirmCode(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: verifyCodeSchema }) body: VerifyCodeRequest,
  ): Promise<CurrentUser> {
    return this.verification.confirmCode(viewer, body);
  }

  @Post('email')
  @Access('member')
  @RateLimited('occasional')
  @ReturnsNothing()
  requestEmailChange(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: changeEmailSchema }) body: ChangeEmailRequest,
  ): Promise<void> {
    return this.verification.requestEmailChange(viewer, body);
  }

  @Post('first-email')
  @Access('member')
  @RateLimited('occasional')
  @ReturnsNothing()
  requestFirstEmail(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: firstEmailSchema }) { email }: FirstEmailRequest,
  ): Promise<void> {
    return this.verification.requestFirstEmail(viewer, email);
  }

  @Delete('email')
  @Access('member')
  @RateLimited('occasional')
  @Returns(currentUserSchema)
  removeEmail(@CurrentViewer() viewer: Viewer): Promise<CurrentUser> {
    return this.verification.removeEmail(viewer);
  }
}
