import type { IncomingLinks } from '../../../src/device/incomingLinks';
import { createLink } from '../../../src/navigation/links';

/** A link is delivered to the running app by posting `{ link }` to its window. */
export function createBrowserIncomingLinks(launchPath?: string): IncomingLinks {
  return {
    getInitialUrl: async () => launchPath && createLink(launchPath),
    subscribe(listener) {
      function handleMessage({ origin, data }: MessageEvent): void {
        if (origin === location.origin && data?.link) {
          listener(data.link);
        }
      }
      window.addEventListener('message', handleMessage);
      return () => window.removeEventListener('message', handleMessage);
    },
  };
}
