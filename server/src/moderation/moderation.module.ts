import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.ts';
import { MediaModule } from '../media/media.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { PatternFilesModule } from '../pattern-files/pattern-files.module.ts';
import { CaseMediaService } from './case-media.service.ts';
import { CasesService } from './cases.service.ts';
import { ContentScreener } from './content-screener.ts';
import { FilterTermsController } from './filter-terms.controller.ts';
import { FilterTermsService } from './filter-terms.service.ts';
import { ModerationNotices } from './moderation-notices.ts';
import { ModerationController } from './moderation.controller.ts';
import { ModeratorActionsService } from './moderator-actions.service.ts';
import { ReportQueueService } from './report-queue.service.ts';
import { ReportedFiles } from './reported-files.ts';
import { ReportsController } from './reports.controller.ts';
import { ReportsService } from './reports.service.ts';
import { SuspensionsService } from './suspensions.service.ts';

@Module({
  imports: [AccessModule, MediaModule, NotificationsModule, PatternFilesModule],
  controllers: [FilterTermsController, ModerationController, ReportsController],
  providers: [
    CaseMediaService,
    CasesService,
    ContentScreener,
    FilterTermsService,
    ModerationNotices,
    ModeratorActionsService,
    ReportedFiles,
    ReportQueueService,
    ReportsService,
    SuspensionsService,
  ],
})
export class ModerationModule {}
