import { afterAll } from 'vitest';
import { launchPhone, type HeadlessPhone } from './headless-phone.ts';

/** Call this at the top level of a Vitest file, after `startTestServer`. The phones that it launches close after the last test. */
export function createPhoneLauncher(): typeof launchPhone {
  const phones: HeadlessPhone[] = [];
  afterAll(() => Promise.all(phones.map(phone => phone.closeApp())));
  return async (...parameters) => {
    const phone = await launchPhone(...parameters);
    phones.push(phone);
    return phone;
  };
}
