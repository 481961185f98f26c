import { Controller, Get, Query } from '@nestjs/common';
import { definePage, type Page } from '@woolgather/domain/pagination';
import {
  bestSuggestionsSchema,
  suggestionSchema,
  type BestSuggestions,
  type Suggestion,
} from '@woolgather/domain/suggestions/records';
import {
  bestSuggestionsQuerySchema,
  suggestionQuerySchema,
  type BestSuggestionsQuery,
  type SuggestionQuery,
} from '@woolgather/domain/suggestions/requests';
import { Access, CurrentCaller } from '../access/access.decorators.ts';
import type { Caller } from '../access/viewer.ts';
import { Returns } from '../core/http/decorators.ts';
import { SuggestionsService } from './suggestions.service.ts';

@Controller('stash/suggestions')
export class SuggestionsController {
  constructor(private readonly suggestions: SuggestionsService) {}

  @Get()
  @Access('member')
  @Returns(definePage(suggestionSchema))
  listSuggestions(
    @CurrentCaller() caller: Caller,
    @Query({ schema: suggestionQuerySchema }) query: SuggestionQuery,
  ): Promise<Page<Suggestion>> {
    return this.suggestions.listSuggestions(caller, query);
  }

  @Get('best')
  @Access('member')
  @Returns(bestSuggestionsSchema)
  async listBestSuggestions(
    @CurrentCaller() caller: Caller,
    @Query({ schema: bestSuggestionsQuerySchema }) query: BestSuggestionsQuery,
  ): Promise<BestSuggestions> {
    return { items: await this.suggestions.listBestSuggestions(caller, query) };
  }
}
