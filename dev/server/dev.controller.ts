import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  numberSchema,
  stringSchema,
} from '@woolgather/domain/validation/scalars';
import {
  defineObject,
  makeOptional,
  type Infer,
} from '@woolgather/domain/validation/schema';
import { Access } from '../../server/src/access/access.decorators.ts';
import { JobWorker } from '../../server/src/core/jobs/job-worker.ts';
import type { OutboxItem } from '../outbox-item.ts';
import { AdjustableClock } from './adjustable-clock.ts';
import { Outbox } from './outbox.ts';

const MAX_LISTED_ITEMS = 200;
const TEN_YEARS_IN_SECONDS = 10 * 365 * 24 * 3600;

const outboxQuerySchema = defineObject({ to: makeOptional(stringSchema) });
const clockSchema = defineObject({
  advanceSeconds: numberSchema.min(0).max(TEN_YEARS_IN_SECONDS),
});

@Controller('dev')
export class DevController {
  constructor(
    private readonly outbox: Outbox,
    private readonly clock: AdjustableClock,
    private readonly jobWorker: JobWorker,
  ) {}

  @Get('outbox')
  @Access('guest')
  listOutbox(
    @Query({ schema: outboxQuerySchema })
    { to }: Infer<typeof outboxQuerySchema>,
  ): { items: OutboxItem[] } {
    return { items: this.outbox.listItems(to).slice(0, MAX_LISTED_ITEMS) };
  }

  /** Answers once the sweeps have seen the new time. */
  @Post('clock')
  @Access('guest')
  @HttpCode(200)
  async advanceClock(
    @Body({ schema: clockSchema }) body: Infer<typeof clockSchema>,
  ): Promise<{ now: string }> {
    this.clock.advanceSeconds(body.advanceSeconds);
    await this.jobWorker.runSweeps();
    return { now: this.clock.now().toISOString() };
  }
}
