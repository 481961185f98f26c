import { Module } from '@nestjs/common';
import { SuggestionIndex } from './index/suggestion-index.ts';
import { SuggestionPages } from './suggestion-pages.ts';
import { SuggestionsController } from './suggestions.controller.ts';
import { SuggestionsService } from './suggestions.service.ts';

@Module({
  controllers: [SuggestionsController],
  providers: [SuggestionsService, SuggestionIndex, SuggestionPages],
})
export class SuggestionsModule {}
