import { Body, Controller, Get, Patch, Query } from '@nestjs/common';
import {
  readingSchema,
  type Reading,
} from '@woolgather/domain/readings/records';
import {
  readingChangeSchema,
  readingQuerySchema,
  type ReadingChange,
  type ReadingQuery,
} from '@woolgather/domain/readings/requests';
import {
  Access,
  CurrentViewer,
  QueuesReadsById,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { IdParam, Returns } from '../core/http/decorators.ts';
import { ReadingsService } from './readings.service.ts';

@Controller('readings/:documentId')
@QueuesReadsById()
export class ReadingsController {
  constructor(private readonly readings: ReadingsService) {}

  @Get()
  @Access('member')
  @Returns(readingSchema)
  getReading(
    @CurrentViewer() viewer: Viewer,
    @IdParam('documentId') documentId: string,
    @Query({ schema: readingQuerySchema }) { entryId }: ReadingQuery,
  ): Promise<Reading> {
    const key = { documentId, entryId: entryId ?? null };
    return this.readings.getReading(viewer.id, key);
  }

  @Patch()
  @Access('member')
  @RateLimited('continuous')
  @Returns(readingSchema)
  changeReading(
    @CurrentViewer() viewer: Viewer,
    @IdParam('documentId') documentId: string,
    @Query({ schema: readingQuerySchema }) { entryId }: ReadingQuery,
    @Body({ schema: readingChangeSchema }) change: ReadingChange,
  ): Promise<Reading> {
    const key = { documentId, entryId: entryId ?? null };
    return this.readings.changeReading(viewer.id, key, change);
  }
}
