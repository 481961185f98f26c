import { createAccountDeletionDocument } from '@woolgather/domain/legal/account-deletion';
import { createContactDocument } from '@woolgather/domain/legal/contact';
import type { LegalDocument } from '@woolgather/domain/legal/document';
import { GUIDELINES } from '@woolgather/domain/legal/guidelines';
import { PRIVACY_POLICY } from '@woolgather/domain/legal/privacy';
import { TERMS } from '@woolgather/domain/legal/terms';
import { escapeUTF8 as escapeHtml } from 'entities';

const STYLES = `
  :root { color-scheme: light dark; font: 17px/1.55 system-ui, sans-serif; }
  body { max-width: 38rem; margin: auto; padding: 1.5rem 1rem 4rem; }
  header { padding-bottom: 1rem; border-bottom: 1px solid GrayText; }
  nav { display: flex; flex-wrap: wrap; gap: 0 1rem; font-size: 0.85rem; }
  a { padding: 0.5rem 0; color: inherit; }
  h1 { margin-top: 2rem; line-height: 1.2; }
  h2 { margin: 2rem 0 0.25rem; font-size: 1.1rem; }
  p { margin: 0; overflow-wrap: anywhere; }`;

function renderPage(
  { title, introduction, sections }: LegalDocument,
  navigation: string,
): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Woolgather</title>
<style>${STYLES}</style>
<header><strong>Woolgather</strong><nav>${navigation}</nav></header>
<main>
<h1>${escapeHtml(title)}</h1>
<p>${escapeHtml(introduction)}</p>
${sections.map(({ heading, body }) => `<h2>${escapeHtml(heading)}</h2><p>${escapeHtml(body)}</p>`).join('\n')}
</main>
</html>`;
}

/** Returns each page's HTML by its name under /legal/. */
export function renderLegalPages(contactEmail: string): Map<string, string> {
  const documents = Object.entries({
    guidelines: GUIDELINES,
    terms: TERMS,
    privacy: PRIVACY_POLICY,
    contact: createContactDocument(contactEmail),
    'delete-account': createAccountDeletionDocument(contactEmail),
  });
  const navigation = documents
    .map(([name, { title }]) => `<a href="${name}">${escapeHtml(title)}</a>`)
    .join('');
  return new Map(
    documents.map(([name, document]) => [
      name,
      renderPage(document, navigation),
    ]),
  );
}
