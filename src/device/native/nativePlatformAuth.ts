import { PLATFORM_REDIRECT_URL } from '@woolgather/domain/users/platform-sign-in';
import { authorize, type AppAuthError } from 'react-native-app-auth';
import type { PlatformAuth } from '../platformAuth';

// Closing the browser has no error code of its own. These are AppAuth's messages on Android and iOS.
const BROWSER_CLOSED_PATTERN = /User cancelled flow|appauth\.general.*-3\b/;

function isCancellation({ code, message }: AppAuthError): boolean {
  return code === 'access_denied' || BROWSER_CLOSED_PATTERN.test(message);
}

export function createNativePlatformAuth(apiUrl: string): PlatformAuth {
  return {
    async authorize(nonce) {
      try {
        const { authorizationCode, codeVerifier } = await authorize({
          // The library requires a client id and a token endpoint, though this flow uses neither.
          clientId: 'woolgather',
          serviceConfiguration: {
            authorizationEndpoint: `${apiUrl}/auth/platform/authorize`,
            tokenEndpoint: `${apiUrl}/auth/platform/token`,
          },
          redirectUrl: PLATFORM_REDIRECT_URL,
          scopes: ['openid'],
          // The library does not return a nonce that it generates.
          additionalParameters: { nonce },
          skipCodeExchange: true,
        });
        return { code: authorizationCode, codeVerifier: codeVerifier! };
      } catch (error) {
        if (isCancellation(error as AppAuthError)) {
          return null;
        }
        throw error;
      }
    },
  };
}
