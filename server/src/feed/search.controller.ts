import { Controller, Get, Query } from '@nestjs/common';
import {
  projectFiltersSchema,
  scopedFiltersSchema,
  searchTextSchema,
  type ProjectFilters,
  type ScopedFilters,
} from '@woolgather/domain/projects/filters';
import {
  matchCountSchema,
  relaxationListSchema,
  searchOffersSchema,
  type MatchCount,
  type Relaxation,
  type SearchOffers,
} from '@woolgather/domain/search/records';
import { Access, CurrentCaller } from '../access/access.decorators.ts';
import type { Caller } from '../access/viewer.ts';
import { Returns } from '../core/http/decorators.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { toUserSummary } from '../users/user-mappers.ts';
import { estimateMatchCount } from './match-count.ts';
import { findRelaxations } from './relaxations.ts';
import { findMakers, findPatterns } from './search-offers.ts';
import { SearchRunner } from './search-runner.ts';

/** What surrounds the results of `GET /projects`. */
@Controller('search')
export class SearchController {
  constructor(
    private readonly runner: SearchRunner,
    private readonly mediaUrls: MediaUrls,
  ) {}

  @Get('count')
  @Access('member')
  @Returns(matchCountSchema)
  countMatches(
    @CurrentCaller() caller: Caller,
    @Query({ schema: projectFiltersSchema }) query: ProjectFilters,
  ): Promise<MatchCount> {
    return this.runner.runSearch(caller, query, (executor, { filters }) =>
      estimateMatchCount(executor, caller.id, filters),
    );
  }

  @Get('relaxations')
  @Access('member')
  @Returns(relaxationListSchema)
  listRelaxations(
    @CurrentCaller() caller: Caller,
    @Query({ schema: scopedFiltersSchema }) query: ScopedFilters,
  ): Promise<{ items: Relaxation[] }> {
    return this.runner.runSearch(
      caller,
      query,
      async (executor, { filters }) => ({
        items: await findRelaxations(executor, caller.id, filters),
      }),
    );
  }

  @Get('offers')
  @Access('member')
  @Returns(searchOffersSchema)
  listOffers(
    @CurrentCaller() caller: Caller,
    @Query({ schema: searchTextSchema }) { q = '' }: Pick<ProjectFilters, 'q'>,
  ): Promise<SearchOffers> {
    return this.runner.runSearch(
      caller,
      { q },
      async (executor, { filters, correctedQuery = q }) => {
        const makers = await findMakers(executor, caller.id, [
          q,
          correctedQuery,
        ]);
        return {
          makers: makers.map(maker => toUserSummary(maker, this.mediaUrls)),
          patterns: await findPatterns(executor, caller.id, filters),
        };
      },
    );
  }
}
