import { Injectable } from '@nestjs/common';
import type { ScopedFilters } from '@woolgather/domain/projects/filters';
import type { Caller } from '../access/viewer.ts';
import { Database, type Executor } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { CostlyWork } from '../core/work/costly-work.ts';
import { assertFiltersAllowed } from './filter-conditions.ts';
import { resolveFilters, type Resolution } from './filter-resolver.ts';

@Injectable()
export class SearchRunner {
  constructor(
    private readonly database: Database,
    private readonly costlyWork: CostlyWork,
  ) {}

  /** Checks and resolves `filters`, then runs `search` as costly work. */
  runSearch<Result>(
    caller: Caller,
    filters: ScopedFilters,
    search: (executor: Executor, resolution: Resolution) => Promise<Result>,
  ): Promise<Result> {
    assertFiltersAllowed(caller, filters);
    return this.costlyWork.runTask('queries', caller, signal =>
      runTransaction(
        this.database,
        async transaction =>
          search(
            transaction,
            await resolveFilters(transaction, caller.id, filters),
          ),
        { signal },
      ),
    );
  }
}
