import { Module } from '@nestjs/common';
import { FeedController } from './feed.controller.ts';
import { FeedService } from './feed.service.ts';
import { SearchIndexer } from './search-indexer.ts';

@Module({
  controllers: [FeedController],
  providers: [FeedService, SearchIndexer],
})
export class FeedModule {}
