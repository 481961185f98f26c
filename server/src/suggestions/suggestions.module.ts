import { Module } from '@nestjs/common';
import { NeedIndexer } from './need-indexer.ts';
import { SuggestionsController } from './suggestions.controller.ts';
import { SuggestionsService } from './suggestions.service.ts';

@Module({
  controllers: [SuggestionsController],
  providers: [SuggestionsService, NeedIndexer],
})
export class SuggestionsModule {}
