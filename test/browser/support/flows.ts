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

/** Starts on a KAL's screen. */
export async function postMilestone(phone: Phone, percent: number) {
  await phone.getButton('Post a milestone').click();
  await phone.getField('Progress').fill(String(percent));
  await phone.getButton('Post milestone').click();
}

/** Starts on a KAL's screen. */
export async function chooseHostTool(phone: Phone, name: string) {
  await phone.getButton('Host tools').click();
  await phone.getButton(name).click();
}
