import { Body, Controller, Post } from '@nestjs/common';
import { sessionSchema, type Session } from '@woolgather/domain/users/records';
import {
  loginSchema,
  refreshTokenSchema,
  registerSchema,
  type LoginRequest,
  type RefreshTokenRequest,
  type RegisterRequest,
} from '@woolgather/domain/users/requests';
import { Access, RateLimited } from '../access/access.decorators.ts';
import { SessionsService } from '../access/sessions.service.ts';
import { Returns, ReturnsNothing } from '../core/http/decorators.ts';
import { SignInService } from './sign-in.service.ts';

@Controller('auth')
export class SignInController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('register')
  @Access('guest')
  @RateLimited('signIns')
  @Returns(sessionSchema, 201)
  registerUser(
    @Body({ schema: registerSchema }) body: RegisterRequest,
  ): Promise<Session> {
    return this.signIn.registerUser(body);
  }

  @Post('login')
  @Access('guest')
  @RateLimited('signIns')
  @Returns(sessionSchema)
  signInUser(
    @Body({ schema: loginSchema }) body: LoginRequest,
  ): Promise<Session> {
    return this.signIn.signInUser(body);
  }

  @Post('refresh')
  @Access('guest')
  @RateLimited('tokens')
  @Returns(sessionSchema)
  refreshSession(
    @Body({ schema: refreshTokenSchema }) body: RefreshTokenRequest,
  ): Promise<Session> {
    return this.sessions.refreshSession(body.refreshToken);
  }

  @Post('logout')
  @Access('guest')
  @RateLimited('tokens')
  @ReturnsNothing()
  endSession(
    @Body({ schema: refreshTokenSchema }) body: RefreshTokenRequest,
  ): Promise<void> {
    return this.sessions.endSession(body.refreshToken);
  }
}
