/** React Native's `URL` reads an `@` in the path as credentials, so it gives "knitter" for youtube.com/@knitter. */
export function getHostname(webUrl: string): string {
  const [, afterScheme] = webUrl.split('://');
  return afterScheme.split(/[:/?#]/)[0].toLowerCase();
}
