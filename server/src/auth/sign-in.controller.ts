import { Body, Controller, Post, UseGuards } from '@nestjs/common';
import { sessionSchema, type Session } from '@woolgather/domain/users/records';
import {
  loginSchema,
  refreshTokenSchema,
  registerSchema,
  type LoginRequest,
  type RefreshTokenRequest,
  type RegisterRequest,
} from '@woolgather/domain/users/requests';
import { Access } from '../access/access.decorators.ts';
import { SessionsService } from '../access/sessions.service.ts';
import { Returns, ReturnsNothing } from '../core/http/decorators.ts';
import { AddressLimitGuard } from '../core/rate-limits/address-limit.guard.ts';
import { SignInService } from './sign-in.service.ts';

@Controller('auth')
@UseGuards(AddressLimitGuard)
export class SignInController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('register')
  @Access('guest')
  @Returns(sessionSchema, 201)
  registerUser(
    @Body({ schema: registerSchema }) body: RegisterRequest,
  ): Promise<Session> {
    return this.signIn.registerUser(body);
  }

  @Post('login')
  @Access('guest')
  @Returns(sessionSchema)
  signInUser(
    @Body({ schema: loginSchema }) body: LoginRequest,
  ): Promise<Session> {
    return this.signIn.signInUser(body);
  }

  @Post('refresh')
  @Access('guest')
  @Returns(sessionSchema)
  refreshSession(
    @Body({ schema: refreshTokenSchema }) body: RefreshTokenRequest,
  ): Promise<Session> {
    return this.sessions.refreshSession(body.refreshToken);
  }

  @Post('logout')
  @Access('guest')
  @ReturnsNothing()
  endSession(
    @Body({ schema: refreshTokenSchema }) body: RefreshTokenRequest,
  ): Promise<void> {
    return this.sessions.endSession(body.refreshToken);
  }
}
