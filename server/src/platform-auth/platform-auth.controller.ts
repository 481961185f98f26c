import { Body, Controller, Get, Post, Query, Redirect } from '@nestjs/common';
import {
  authorizeQuerySchema,
  exchangeCodeSchema,
  identityTokenSchema,
  platformAvailabilitySchema,
  platformSignInSchema,
  type AuthorizeQuery,
  type ExchangeCodeRequest,
  type IdentityTokenResponse,
  type PlatformAvailability,
  type PlatformSignInRequest,
} from '@woolgather/domain/users/platform-sign-in';
import { sessionSchema, type Session } from '@woolgather/domain/users/records';
import {
  opaqueStringSchema,
  uuidSchema,
} from '@woolgather/domain/validation/scalars';
import {
  defineObject,
  makeOptional,
  type Infer,
} from '@woolgather/domain/validation/schema';
import { Access, RateLimited } from '../access/access.decorators.ts';
import { Returns } from '../core/http/decorators.ts';
import { PlatformSignInService } from './platform-sign-in.service.ts';
import { SignInRelayService } from './sign-in-relay.service.ts';

const callbackQuerySchema = defineObject({
  state: uuidSchema,
  code: makeOptional(opaqueStringSchema),
});

@Controller('auth/platform')
export class PlatformAuthController {
  constructor(
    private readonly relay: SignInRelayService,
    private readonly signIn: PlatformSignInService,
  ) {}

  @Get()
  @Access('guest')
  @RateLimited('signIns')
  @Returns(platformAvailabilitySchema)
  getAvailability(): PlatformAvailability {
    return { available: this.relay.hasProvider() };
  }

  @Get('authorize')
  @Access('guest')
  @RateLimited('signIns')
  @Redirect()
  async startAttempt(
    @Query({ schema: authorizeQuerySchema }) query: AuthorizeQuery,
  ): Promise<{ url: string }> {
    return { url: await this.relay.startAttempt(query) };
  }

  @Get('callback')
  @Access('guest')
  @RateLimited('signIns')
  @Redirect()
  async handleCallback(
    @Query({ schema: callbackQuerySchema })
    query: Infer<typeof callbackQuerySchema>,
  ): Promise<{ url: string }> {
    return { url: await this.relay.handleCallback(query.state, query.code) };
  }

  @Post('token')
  @Access('guest')
  @RateLimited('signIns')
  @Returns(identityTokenSchema)
  async exchangeCode(
    @Body({ schema: exchangeCodeSchema }) body: ExchangeCodeRequest,
  ): Promise<IdentityTokenResponse> {
    return { identityToken: await this.relay.exchangeCode(body) };
  }

  @Post()
  @Access('guest')
  @RateLimited('signIns')
  @Returns(sessionSchema)
  signInUser(
    @Body({ schema: platformSignInSchema }) body: PlatformSignInRequest,
  ): Promise<Session> {
    return this.signIn.signInUser(body);
  }
}
