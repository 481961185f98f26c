import { Module } from '@nestjs/common';
import { FeedController } from './feed.controller.ts';
import { FeedService } from './feed.service.ts';
import { LikedProjectsController } from './liked-projects.controller.ts';
import { LikedProjectsService } from './liked-projects.service.ts';
import { RelatedProjectsService } from './related-projects.service.ts';
import { SearchIndexer } from './search-indexer.ts';
import { SearchRunner } from './search-runner.ts';
import { SearchController } from './search.controller.ts';
import { UnfilteredFeed } from './unfiltered-feed.ts';

@Module({
  controllers: [FeedController, LikedProjectsController, SearchController],
  providers: [
    UnfilteredFeed,
    FeedService,
    LikedProjectsService,
    RelatedProjectsService,
    SearchIndexer,
    SearchRunner,
  ],
})
export class FeedModule {}
