import { hash, verify } from '@node-rs/argon2';
import { MIN_PASSWORD_LENGTH } from '@woolgather/domain/users/requests';
import { dictionary } from '@zxcvbn-ts/language-common';
import { InvalidInputError } from '../core/errors.ts';

// OWASP's parameters for Argon2id, which is the library's default variant.
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

const COMMON_PASSWORDS = new Set(
  dictionary['passwords-common']
    .filter(password => password.length >= MIN_PASSWORD_LENGTH)
    .slice(0, 3000),
);

export function assertUncommonPassword(
  password: string,
  fieldName: string,
): void {
  if (COMMON_PASSWORDS.has(password.toLowerCase())) {
    throw new InvalidInputError({
      [fieldName]: 'That password is too easy to guess. Choose another',
    });
  }
}

// Passwords are normalized because keyboards differ in how they encode an accented letter.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFC'), ARGON2_OPTIONS);
}

export function verifyPassword(
  passwordHash: string,
  password: string,
): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFC'));
}
