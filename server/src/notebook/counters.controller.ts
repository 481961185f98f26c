import { Body, Controller, Post } from '@nestjs/common';
import {
  changeCountSchema,
  createCounterSchema,
  type ChangeCountRequest,
  type CreateCounterRequest,
} from '@woolgather/domain/notebook/counter-requests';
import {
  counterSchema,
  type Counter,
} from '@woolgather/domain/notebook/records';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { IdParam, Returns } from '../core/http/decorators.ts';
import { CountersService } from './counters.service.ts';

/** Shorthands for changes that `PATCH /notebook/:id` also takes. */
@Controller()
export class CountersController {
  constructor(private readonly counters: CountersService) {}

  @Post('notebook/:id/counters')
  @Access('member')
  @RateLimited('frequent')
  @Returns(counterSchema, 201)
  createCounter(
    @CurrentViewer() viewer: Viewer,
    @IdParam() entryId: string,
    @Body({ schema: createCounterSchema }) request: CreateCounterRequest,
  ): Promise<Counter> {
    return this.counters.createCounter(viewer.id, entryId, request);
  }

  @Post('counters/:id/changes')
  @Access('member')
  @RateLimited('continuous')
  @Returns(counterSchema, 201)
  changeCount(
    @CurrentViewer() viewer: Viewer,
    @IdParam() counterId: string,
    @Body({ schema: changeCountSchema }) request: ChangeCountRequest,
  ): Promise<Counter> {
    return this.counters.changeCount(viewer.id, counterId, request);
  }
}
