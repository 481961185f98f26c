import { hash } from 'node:crypto';
import { splitWords } from '@woolgather/domain/search/words';
import normalizeUrl from 'normalize-url';
import type { ProjectRow } from '../projects/projects.table.ts';

export type PatternCredit = Pick<
  ProjectRow,
  'patternName' | 'patternDesigner' | 'patternUrl'
>;

/** Empty without a pattern name, since a designer has many patterns. */
export function normalizeCredit({
  patternName,
  patternDesigner,
}: Omit<PatternCredit, 'patternUrl'>): string {
  const [name, designer] = [patternName, patternDesigner].map(text =>
    splitWords(text).join(''),
  );
  return name && `${name} ${designer}`;
}

/** Empty for a site's home page, which is no one pattern. */
function normalizeLink(patternUrl: string): string {
  if (!URL.canParse(patternUrl)) {
    return '';
  }
  const link = normalizeUrl(patternUrl, {
    stripProtocol: true,
    stripHash: true,
    removeQueryParameters: [/^(utm_\w+|fbclid|gclid|igshid|ref|srsltid)$/i],
  });
  return /[/?]/.test(link) ? link : '';
}

/** Two projects were made from the same pattern if they share one of these. */
export function listPatternHashes(credit: PatternCredit): string[] {
  return [normalizeCredit(credit), normalizeLink(credit.patternUrl)]
    .filter(Boolean)
    .map(text => hash('sha256', text, 'base64url').slice(0, 16));
}
