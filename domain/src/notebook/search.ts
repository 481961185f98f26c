import { CATEGORY_LABELS } from '../projects/categories.ts';
import { createListSearch } from '../search/list-search.ts';
import type { EntryContent } from './records.ts';

export type SearchedEntry = Pick<
  EntryContent,
  | 'title'
  | 'category'
  | 'patternName'
  | 'patternDesigner'
  | 'recipient'
  | 'yarns'
>;

export function listEntryTexts(entry: SearchedEntry): string[] {
  return [
    entry.title,
    entry.category ? CATEGORY_LABELS[entry.category].name : '',
    entry.patternName,
    entry.patternDesigner,
    entry.recipient,
    ...entry.yarns.flatMap(yarn => [yarn.name, yarn.colorName]),
  ];
}

export const searchEntries = createListSearch(listEntryTexts);
