import { Injectable } from '@nestjs/common';
import {
  MAX_FILTER_TERMS,
  type FilterTerm,
} from '@woolgather/domain/moderation/filter-terms';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import { eq, ne, sql } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import { Database, type Executor } from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { InvalidInputError } from '../core/errors.ts';
import { filterTerms } from './filter-terms.table.ts';
import { joinHosts, joinWords, parseTerm } from './term-matching.ts';

function toFilterTerm({
  id,
  kind,
  text,
  createdAt,
}: typeof filterTerms.$inferSelect): FilterTerm {
  return { id, kind, text, createdAt: createdAt.toISOString() };
}

export async function findMatchingTerms(
  executor: Executor,
  text: string,
): Promise<string[]> {
  const rows = await executor
    .select({ text: filterTerms.text })
    .from(filterTerms)
    .where(
      sql`strpos(case ${filterTerms.kind} when 'domain' then ${joinHosts(text)} else ${joinWords(text)} end, ${filterTerms.pattern}) > 0`,
    );
  return rows.map(row => row.text);
}

@Injectable()
export class FilterTermsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listTerms(query: PageQuery): Promise<Page<FilterTerm>> {
    const keyset = createTimeKeyset(filterTerms, query);
    const rows = await this.database
      .select()
      .from(filterTerms)
      .where(keyset.condition)
      .orderBy(...keyset.order)
      .limit(keyset.fetchCount);
    return mapPage(keyset.toPage(rows), toFilterTerm);
  }

  /** Adding a term that is already listed, in any spelling, returns the listed one. */
  async addTerm(input: string): Promise<FilterTerm> {
    const term = parseTerm(input);
    if (!term) {
      throw new InvalidInputError({ text: 'Enter a word, a phrase or a link' });
    }
    const otherTermCount = await this.database.$count(
      filterTerms,
      ne(filterTerms.pattern, term.pattern),
    );
    if (otherTermCount >= MAX_FILTER_TERMS) {
      throw new InvalidInputError({
        text: 'The list is full. Remove a term first',
      });
    }
    const [row] = await this.database
      .insert(filterTerms)
      .values({ ...term, createdAt: this.clock.now() })
      .onConflictDoUpdate({
        target: filterTerms.pattern,
        set: { pattern: term.pattern },
      })
      .returning();
    return toFilterTerm(row);
  }

  async deleteTerm(id: string): Promise<void> {
    await this.database.delete(filterTerms).where(eq(filterTerms.id, id));
  }
}
