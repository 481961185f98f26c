import {
  calculatePKCECodeChallenge,
  randomPKCECodeVerifier,
  randomState,
} from 'openid-client';
import type { PlatformAuth } from '../../../src/device/platformAuth';
import { apiUrl } from '../apiUrl';
import { showSystemDialog } from './systemDialog';

const CLOSED_POLL_INTERVAL_MS = 500;

/** Resolves to the query of the redirect, which is empty if the user closes the window first. */
function openPopup(url: string): Promise<string> {
  const popup = window.open(url, '_blank', 'width=420,height=560');
  if (!popup) {
    throw new Error('The browser blocked the sign-in window');
  }
  return new Promise(resolve => {
    const timer = setInterval(
      () => popup.closed && finish(''),
      CLOSED_POLL_INTERVAL_MS,
    );
    const handleMessage = ({ source, data }: MessageEvent) =>
      source === popup && finish(data.query);
    const finish = (query: string) => {
      clearInterval(timer);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(query);
    };
    window.addEventListener('message', handleMessage);
  });
}

export const browserPlatformAuth: PlatformAuth = {
  async authorize(nonce) {
    const choice = await showSystemDialog({
      title: 'Local sign-in provider',
      message:
        'It stands in for Apple, and signs everyone in as the same person.',
      choices: ['Continue', 'Cancel'],
    });
    if (choice !== 'Continue') {
      return null;
    }
    const codeVerifier = randomPKCECodeVerifier();
    const query = new URLSearchParams({
      redirect_uri: `${location.origin}/sign-in-callback.html`,
      state: randomState(),
      nonce,
      code_challenge: await calculatePKCECodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    });
    const code = new URLSearchParams(
      await openPopup(`${apiUrl}/auth/platform/authorize?${query}`),
    ).get('code');
    return code ? { code, codeVerifier } : null;
  },
};
