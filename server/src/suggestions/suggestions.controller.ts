import { Controller, Get, Query } from '@nestjs/common';
import { definePage, type Page } from '@woolgather/domain/pagination';
import {
  suggestionSchema,
  type Suggestion,
} from '@woolgather/domain/suggestions/records';
import {
  suggestionQuerySchema,
  type SuggestionQuery,
} from '@woolgather/domain/suggestions/requests';
import { Access, CurrentViewer } from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { Returns } from '../core/http/decorators.ts';
import { SuggestionsService } from './suggestions.service.ts';

@Controller('stash/suggestions')
export class SuggestionsController {
  constructor(private readonly suggestions: SuggestionsService) {}

  @Get()
  @Access('member')
  @Returns(definePage(suggestionSchema))
  listSuggestions(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: suggestionQuerySchema }) query: SuggestionQuery,
  ): Promise<Page<Suggestion>> {
    return this.suggestions.listSuggestions(viewer, query);
  }
}
