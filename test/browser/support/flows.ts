import type { Phone } from './phone.ts';

/** Starts on the Sign in screen. */
export async function signIn(
  phone: Phone,
  { username, password }: { username: string; password: string },
) {
  await phone.getField('Username').fill(username);
  await phone.getField('Password').fill(password);
  await phone.getButton('Sign in').click();
}

/** Starts on the Premium screen, and buys its default plan. */
export async function buyPremium(phone: Phone) {
  await phone.getButton('Subscribe for $39.99 a year').click();
  await phone.getButton('Approve').click();
}
