import Joi from 'joi';
import {
  booleanSchema,
  opaqueStringSchema,
  uuidSchema,
} from '../validation/scalars.ts';
import {
  defineArray,
  defineObject,
  definePartial,
  limitEntries,
  makeNullable,
  makeOptional,
  type Infer,
} from '../validation/schema.ts';
import { countCharacters, countLines, defineText } from '../validation/text.ts';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const MAX_BIO_LENGTH = 300;
export const MAX_BIO_LINES = 8;
export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;

const USERNAME_MESSAGE = 'Use 3–20 letters, digits or underscores';

export const usernameSchema = Joi.string()
  .trim()
  .pattern(/^\w{3,20}$/)
  .messages({
    'string.empty': USERNAME_MESSAGE,
    'string.pattern.base': USERNAME_MESSAGE,
  });

/** A username typed to find an account. A malformed one is merely not found. */
export const usernameLookupSchema = defineText(100).messages({
  'string.empty': 'Enter a username',
});

export const existingPasswordSchema = Joi.string()
  .max(MAX_PASSWORD_LENGTH)
  .messages({ 'string.empty': 'Enter your password' });

const newPasswordSchema = Joi.string()
  .max(MAX_PASSWORD_LENGTH)
  .custom((password: string, helpers) =>
    countCharacters(password) < MIN_PASSWORD_LENGTH
      ? helpers.error('string.min', { limit: MIN_PASSWORD_LENGTH })
      : password,
  )
  .messages({
    'string.empty': `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  });

// joi's browser build has no list of top-level domains.
export const emailSchema = Joi.string().trim().email({ tlds: false }).messages({
  'string.empty': 'Enter your email address',
  'string.email': 'Enter a valid email address',
});

const codeSchema = Joi.string()
  .replace(/[\s-]/g, '')
  .pattern(new RegExp(`^\\d{${CODE_LENGTH}}$`))
  .messages({
    'string.empty': 'Enter the 6-digit code',
    'string.pattern.base': 'Enter the 6-digit code',
  });

/** Random and secret. Repeating a request with the same one succeeds as the first did, and changes nothing. */
export const requestIdSchema = makeOptional(uuidSchema);

export const registerSchema = defineObject({
  requestId: requestIdSchema,
  username: usernameSchema,
  password: newPasswordSchema,
});
export type RegisterRequest = Infer<typeof registerSchema>;

export const loginSchema = defineObject({
  username: usernameLookupSchema,
  password: existingPasswordSchema,
  /** From this phone's last session of the account. */
  deviceToken: makeOptional(opaqueStringSchema),
});
export type LoginRequest = Infer<typeof loginSchema>;

export const refreshTokenSchema = defineObject({
  refreshToken: opaqueStringSchema,
});
export type RefreshTokenRequest = Infer<typeof refreshTokenSchema>;

export const sendCodeSchema = defineObject({
  email: makeOptional(emailSchema),
  /** Keeps `email` for password reset once the code is confirmed. */
  keepEmail: makeOptional(booleanSchema),
});
export type SendCodeRequest = Infer<typeof sendCodeSchema>;

export const verifyCodeSchema = defineObject({
  requestId: requestIdSchema,
  code: codeSchema,
});
export type VerifyCodeRequest = Infer<typeof verifyCodeSchema>;

export const firstEmailSchema = defineObject({ email: emailSchema });
export type FirstEmailRequest = Infer<typeof firstEmailSchema>;

export const changeEmailSchema = defineObject({
  email: emailSchema,
  password: existingPasswordSchema,
});
export type ChangeEmailRequest = Infer<typeof changeEmailSchema>;

export const changePasswordSchema = defineObject({
  requestId: requestIdSchema,
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordRequest = Infer<typeof changePasswordSchema>;

export const sendResetCodeSchema = defineObject({
  username: usernameLookupSchema,
});
export type SendResetCodeRequest = Infer<typeof sendResetCodeSchema>;

export const resetPasswordSchema = defineObject({
  requestId: requestIdSchema,
  username: usernameLookupSchema,
  code: codeSchema,
  newPassword: newPasswordSchema,
});
export type ResetPasswordRequest = Infer<typeof resetPasswordSchema>;

export const updateProfileSchema = definePartial({
  bio: defineText(MAX_BIO_LENGTH)
    .allow('')
    .custom((bio: string, helpers) =>
      countLines(bio) > MAX_BIO_LINES
        ? helpers.message({ custom: `Use at most ${MAX_BIO_LINES} lines` })
        : bio,
    ),
  avatarUrl: makeNullable(opaqueStringSchema),
});
export type UpdateProfileRequest = Infer<typeof updateProfileSchema>;

export const pushTokenSchema = defineObject({
  token: opaqueStringSchema.max(1024),
});
export type PushTokenRequest = Infer<typeof pushTokenSchema>;

const MAX_ARCHIVED_DRAFTS = 1000;

export const createArchiveSchema = defineObject({
  drafts: limitEntries(
    defineArray(Joi.object<object>()),
    MAX_ARCHIVED_DRAFTS,
    'Delete some drafts first',
  ),
});
export type CreateArchiveRequest = Infer<typeof createArchiveSchema>;

/** `password` is required unless the account uses platform sign-in. */
export const deleteAccountSchema = defineObject({
  password: makeOptional(existingPasswordSchema),
});
export type DeleteAccountRequest = Infer<typeof deleteAccountSchema>;
