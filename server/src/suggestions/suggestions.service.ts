import { Injectable } from '@nestjs/common';
import type { Page } from '@woolgather/domain/pagination';
import { needsNoWarning } from '@woolgather/domain/suggestions/best';
import type {
  BestSuggestion,
  Suggestion,
} from '@woolgather/domain/suggestions/records';
import type {
  BestSuggestionsQuery,
  SuggestionMode,
  SuggestionQuery,
} from '@woolgather/domain/suggestions/requests';
import { matchProject } from '@woolgather/domain/suggestions/rules';
import type { Caller } from '../access/viewer.ts';
import { Database } from '../core/database/database.ts';
import { NotFoundError } from '../core/errors.ts';
import { CostlyWork } from '../core/work/costly-work.ts';
import { assertFiltersAllowed } from '../feed/filter-conditions.ts';
import { SuggestionIndex } from './index/suggestion-index.ts';
import { loadStash } from './stash-loader.ts';
import type { Search } from './search.ts';
import { SuggestionPages } from './suggestion-pages.ts';
import { TimeSlicer } from './time-slicer.ts';

/** How many projects each mode gives to "Best for my stash", in order. */
const BEST_LIMITS: [SuggestionMode, limit: number][] = [
  ['ready', 4],
  ['any_color', 6],
  ['one_short', 2],
];

/** Once the row has this many, later modes are not searched, so a project with a yarn to buy only fills a gap. */
const SUFFICIENT_BEST_COUNT = 6;

@Injectable()
export class SuggestionsService {
  constructor(
    private readonly database: Database,
    private readonly costlyWork: CostlyWork,
    private readonly index: SuggestionIndex,
    private readonly pages: SuggestionPages,
  ) {}

  listSuggestions(
    caller: Caller,
    query: SuggestionQuery,
  ): Promise<Page<Suggestion>> {
    return this.runSearch(caller, query, search =>
      this.pages.findPage(
        caller.id,
        {
          ...search,
          matchNeeds: needs =>
            matchProject(query.mode, search.inventory, needs),
        },
        query,
      ),
    );
  }

  listBestSuggestions(
    caller: Caller,
    query: BestSuggestionsQuery,
  ): Promise<BestSuggestion[]> {
    return this.runSearch(caller, query, async search => {
      const stash = await search.stash.getBestStash(search.slicer);
      const inventory = stash.getInventory(query.yarnId);
      if (query.yarnId && !inventory.requiredSupply) {
        return [];
      }
      const best = new Map<string, BestSuggestion>();
      for (const [mode, limit] of BEST_LIMITS) {
        const matchNeeds: Search['matchNeeds'] = needs =>
          needsNoWarning(mode, search.inventory, needs)
            ? matchProject(mode, inventory, needs)
            : null;
        const { items } = await this.pages.findPage(
          caller.id,
          { ...search, stash, inventory, matchNeeds },
          { mode, limit },
        );
        for (const { project } of items) {
          best.set(project.id, best.get(project.id) ?? { project, mode });
        }
        if (best.size >= SUFFICIENT_BEST_COUNT) {
          break;
        }
      }
      return [...best.values()];
    });
  }

  private async runSearch<Result>(
    caller: Caller,
    query: BestSuggestionsQuery,
    findResult: (search: Omit<Search, 'matchNeeds'>) => Promise<Result>,
  ): Promise<Result> {
    assertFiltersAllowed(caller, query);
    // Outside the queue, so that callers who wait for the first build hold none of its slots.
    const contents = await this.index.getContents();
    return this.costlyWork.runTask('queries', caller, async signal => {
      const { database } = this;
      const slicer = new TimeSlicer(signal);
      const stash = await loadStash(database, caller.id, query, slicer);
      const inventory = stash.getInventory(query.yarnId);
      if (query.yarnId && !inventory.requiredSupply) {
        throw new NotFoundError('This yarn is no longer in your stash');
      }
      const filterTests = this.index.filterEncoder.encodeFilters(query);
      return findResult({
        ...contents,
        database,
        filterTests,
        stash,
        inventory,
        slicer,
      });
    });
  }
}
