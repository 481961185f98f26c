import { Module } from '@nestjs/common';
import { ChatModule } from '../chat/chat.module.ts';
import { MediaModule } from '../media/media.module.ts';
import { NotebookModule } from '../notebook/notebook.module.ts';
import { PatternFilesModule } from '../pattern-files/pattern-files.module.ts';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { CrowdBroadcaster } from './crowd-broadcaster.ts';
import { DrawsService } from './draws.service.ts';
import { FinishersService } from './finishers.service.ts';
import { HostingService } from './hosting.service.ts';
import { KalAccess } from './kal-access.ts';
import { KalBroadcaster } from './kal-broadcaster.ts';
import { KalChatPolicy } from './kal-chat-policy.ts';
import { KalLifecycle } from './kal-lifecycle.ts';
import { KalModerationListener } from './kal-moderation-listener.ts';
import { KalReader } from './kal-reader.ts';
import { KalRoster } from './kal-roster.ts';
import { KalSearchIndexer } from './kal-search.ts';
import { KalTransactions } from './kal-transactions.ts';
import { KalUserListeners } from './kal-user-listeners.ts';
import { KalsController } from './kals.controller.ts';
import { KalsService } from './kals.service.ts';
import { KalMembersController } from './members.controller.ts';
import { MembersService } from './members.service.ts';
import { MilestoneReactionsService } from './milestone-reactions.service.ts';
import { MilestoneReader } from './milestone-reader.ts';
import { MilestonesController } from './milestones.controller.ts';
import { MilestonesService } from './milestones.service.ts';
import { StepFiles } from './step-files.ts';
import { StepPhotos } from './step-photos.ts';
import { KalStepsController } from './steps.controller.ts';
import { StepsService } from './steps.service.ts';
import { TimeZonesController } from './time-zones.controller.ts';

@Module({
  imports: [
    ChatModule,
    MediaModule,
    NotebookModule,
    PatternFilesModule,
    RealtimeModule,
  ],
  controllers: [
    KalsController,
    KalMembersController,
    KalStepsController,
    MilestonesController,
    TimeZonesController,
  ],
  providers: [
    CrowdBroadcaster,
    DrawsService,
    FinishersService,
    HostingService,
    KalAccess,
    KalBroadcaster,
    KalChatPolicy,
    KalLifecycle,
    KalModerationListener,
    KalReader,
    KalRoster,
    KalSearchIndexer,
    KalsService,
    KalTransactions,
    KalUserListeners,
    MembersService,
    MilestoneReactionsService,
    MilestoneReader,
    MilestonesService,
    StepFiles,
    StepPhotos,
    StepsService,
  ],
})
export class KalsModule {}
