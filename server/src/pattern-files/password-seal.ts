import { hkdfSync } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

function deriveKey(secret: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', secret, '', 'pattern-password', 32));
}

/** A password reaches the worker through PostgreSQL, whose logs and backups must not reveal it. */
export function sealPassword(
  password: string,
  secret: string,
): Promise<string> {
  return new CompactEncrypt(Buffer.from(password))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(secret));
}

export async function unsealPassword(
  sealedPassword: string,
  secret: string,
): Promise<string> {
  const { plaintext } = await compactDecrypt(sealedPassword, deriveKey(secret));
  return Buffer.from(plaintext).toString();
}
