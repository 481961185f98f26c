import type { Page } from '@woolgather/domain/pagination';
import type { SuggestionQuery } from '@woolgather/domain/suggestions/requests';
import type { Match } from '@woolgather/domain/suggestions/rules';
import type { Inventory } from '@woolgather/domain/suggestions/supplies';
import type { Transaction } from '../core/database/database.ts';

/** A batch that does not fill the page is followed by one this many times as large. */
export const BATCH_GROWTH_FACTOR = 4;
export const MAX_BATCH_SIZE = 2000;

export interface Search {
  transaction: Transaction;
  viewerId: string;
  inventory: Inventory;
  query: SuggestionQuery;
}

export type MatchPage = Page<Match & { id: string }>;
