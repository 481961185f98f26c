const LINK_PREFIX = 'woolgather://';

/** `createLink('projects/1')` returns `woolgather://projects/1`. */
export function createLink(path: string): string {
  return LINK_PREFIX + path;
}

/** Drops the query and fragment, so that a link sets only the parameters in its route's `path`. */
export function parseLinkPath(url: string): string | undefined {
  return url.startsWith(LINK_PREFIX)
    ? url.slice(LINK_PREFIX.length).split(/[?#]/)[0]
    : undefined;
}
