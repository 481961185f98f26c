import { APP_LINK_PREFIX, SHARED_LINK_PREFIX } from '@woolgather/domain/links';

/** `createLink('projects/1')` returns `woolgather://projects/1`. */
export function createLink(path: string): string {
  return APP_LINK_PREFIX + path;
}

/** The web link that opens `path` in the app, or else a page that offers the app. */
export function createSharedLink(serverUrl: string, path: string): string {
  return serverUrl + SHARED_LINK_PREFIX + path;
}

/** The path of an app link or a shared link. Drops the query and fragment, so that a link sets only the parameters in its route's `path`. */
export function parseLinkPath(
  url: string,
  serverUrl: string,
): string | undefined {
  const prefix = [createLink(''), createSharedLink(serverUrl, '')].find(
    candidate => url.toLowerCase().startsWith(candidate.toLowerCase()),
  );
  return prefix && url.slice(prefix.length).split(/[?#]/)[0];
}
