const LINK_PREFIX = 'woolgather://';
// Leaves out the punctuation that ends the surrounding sentence.
const URL_PATTERN = /((?:https?|woolgather):\/\/\S*[^\s.,;:!?)'"’”])/g;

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

/** Splits `text` around its web and app links, which get the odd indexes. */
export function splitAtUrls(text: string): string[] {
  return text.split(URL_PATTERN);
}

export function listUrls(text: string): string[] {
  return [...new Set(text.match(URL_PATTERN))];
}
