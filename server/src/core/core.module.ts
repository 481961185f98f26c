import { Global, Module } from '@nestjs/common';
import {
  createServerDatabase,
  Database,
  DatabaseShutdown,
} from './database/database.ts';
import { EventBus } from './event-bus.ts';
import { IndexRebuilder } from './jobs/index-rebuilder.ts';
import { JobLeases } from './jobs/job-leases.ts';
import { JobQueue } from './jobs/job-queue.ts';
import { JobWorker } from './jobs/job-worker.ts';
import { KeyedHasher } from './keyed-hasher.ts';
import { MediaUrls } from './media-urls.ts';
import { LocalRateLimiter } from './rate-limits/local-rate-limiter.ts';
import { RateLimiter } from './rate-limits/rate-limiter.ts';
import { Settings } from './settings.ts';
import { TemporaryFileSweeper } from './temporary-file-sweeper.ts';
import { CostlyWork } from './work/costly-work.ts';

const services = [
  CostlyWork,
  EventBus,
  IndexRebuilder,
  JobQueue,
  JobWorker,
  KeyedHasher,
  LocalRateLimiter,
  MediaUrls,
  RateLimiter,
];

@Global()
@Module({
  providers: [
    { provide: Database, useFactory: createServerDatabase, inject: [Settings] },
    DatabaseShutdown,
    JobLeases,
    TemporaryFileSweeper,
    ...services,
  ],
  exports: [Database, ...services],
})
export class CoreModule {}
