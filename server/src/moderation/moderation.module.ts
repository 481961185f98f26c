import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.ts';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { CasesService } from './cases.service.ts';
import { ModerationController } from './moderation.controller.ts';
import { ModeratorActionsService } from './moderator-actions.service.ts';
import { ReportQueueService } from './report-queue.service.ts';
import { ReportsService } from './reports.service.ts';
import { SuspensionsService } from './suspensions.service.ts';

@Module({
  imports: [AccessModule, RealtimeModule],
  controllers: [ModerationController],
  providers: [
    CasesService,
    ModeratorActionsService,
    ReportQueueService,
    ReportsService,
    SuspensionsService,
  ],
})
export class ModerationModule {}
