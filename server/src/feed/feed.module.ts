import { Module } from '@nestjs/common';
import { FeedController } from './feed.controller.ts';
import { FeedService } from './feed.service.ts';
import { LikedProjectsController } from './liked-projects.controller.ts';
import { LikedProjectsService } from './liked-projects.service.ts';
import { SearchIndexer } from './search-indexer.ts';
import { UnfilteredFeed } from './unfiltered-feed.ts';

@Module({
  controllers: [FeedController, LikedProjectsController],
  providers: [UnfilteredFeed, FeedService, LikedProjectsService, SearchIndexer],
})
export class FeedModule {}
