import { booleanSchema, opaqueStringSchema } from '../validation/scalars.ts';
import {
  defineEnum,
  defineObject,
  makeOptional,
  type Infer,
} from '../validation/schema.ts';
import { requestIdSchema, usernameSchema } from './requests.ts';

/** Has its own scheme, because AppAuth's redirect activity on Android claims every link of the scheme it is given. */
export const PLATFORM_REDIRECT_URL = 'com.woolgather.auth://callback';

const parameterSchema = opaqueStringSchema.max(512);

/** The OAuth 2.0 authorization request that the app opens in the system browser. */
export const authorizeQuerySchema = defineObject({
  redirect_uri: parameterSchema,
  state: parameterSchema,
  nonce: parameterSchema,
  code_challenge: parameterSchema,
  code_challenge_method: defineEnum(['S256']),
});
export type AuthorizeQuery = Infer<typeof authorizeQuerySchema>;

export const exchangeCodeSchema = defineObject({
  code: parameterSchema,
  codeVerifier: parameterSchema,
});
export type ExchangeCodeRequest = Infer<typeof exchangeCodeSchema>;

export const identityTokenSchema = defineObject({
  identityToken: opaqueStringSchema,
});
export type IdentityTokenResponse = Infer<typeof identityTokenSchema>;

export const platformSignInSchema = defineObject({
  requestId: requestIdSchema,
  identityToken: opaqueStringSchema,
  nonce: parameterSchema,
  /** Required by a first sign-in, which otherwise answers `username_required`. */
  username: makeOptional(usernameSchema),
});
export type PlatformSignInRequest = Infer<typeof platformSignInSchema>;

export const platformAvailabilitySchema = defineObject({
  available: booleanSchema,
});
export type PlatformAvailability = Infer<typeof platformAvailabilitySchema>;
