import { APP_ID, APP_LINK_PREFIX } from '@woolgather/domain/links';
import { escapeUTF8 as escapeHtml } from 'entities';

const PLAY_STORE_URL = `https://play.google.com/store/apps/details?id=${APP_ID}`;

const HEADINGS = new Map([
  ['projects', 'A project was shared with you'],
  ['kals', 'You’re invited to a knit-along'],
  ['users', 'A maker’s profile was shared with you'],
  ['videos', 'A video was shared with you'],
]);

const STYLES = `
  :root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif; }
  main { max-width: 22rem; margin: 18vh auto 0; padding: 0 1rem; text-align: center; }
  h1 { font-size: 1.5rem; line-height: 1.2; }
  a { display: block; padding: 0.75rem; color: inherit; }
  .button { border-radius: 10px; background: CanvasText; color: Canvas; font-weight: 600; text-decoration: none; }`;

/** Made from `path` alone, so it neither shows a member's content nor says whether the record exists. */
export function renderOpenPage(path: string, appStoreUrl?: string): string {
  const heading = HEADINGS.get(path.split('/')[0]) ?? 'Open this in the app';
  const description =
    'Woolgather is where knitters and crocheters share what they make. Sign in to the app to see it.';
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta property="og:title" content="${heading}">
<meta property="og:description" content="${description}">
<title>Woolgather</title>
<style>${STYLES}</style>
<main>
<strong>Woolgather</strong>
<h1>${heading}</h1>
<p>${description}</p>
<a class="button" href="${escapeHtml(APP_LINK_PREFIX + path)}">Open in Woolgather</a>
${appStoreUrl ? `<a href="${escapeHtml(appStoreUrl)}">Get it for iPhone</a>` : ''}
<a href="${PLAY_STORE_URL}">Get it for Android</a>
</main>
</html>`;
}
