import { Module } from '@nestjs/common';
import { ChatModule } from '../chat/chat.module.ts';
import { MediaModule } from '../media/media.module.ts';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { FinishersService } from './finishers.service.ts';
import { HostingService } from './hosting.service.ts';
import { KalAccess } from './kal-access.ts';
import { KalChatPolicy } from './kal-chat-policy.ts';
import { KalLifecycle } from './kal-lifecycle.ts';
import { KalReader } from './kal-reader.ts';
import { KalRoster } from './kal-roster.ts';
import { KalUserListeners } from './kal-user-listeners.ts';
import { KalsController } from './kals.controller.ts';
import { KalsService } from './kals.service.ts';
import { KalMembersController } from './members.controller.ts';
import { MembersService } from './members.service.ts';
import { MilestoneReactionsService } from './milestone-reactions.service.ts';
import { MilestoneReader } from './milestone-reader.ts';
import { MilestonesController } from './milestones.controller.ts';
import { MilestonesService } from './milestones.service.ts';
import { KalStepsController } from './steps.controller.ts';
import { StepsService } from './steps.service.ts';
import { TimeZonesController } from './time-zones.controller.ts';

@Module({
  imports: [ChatModule, MediaModule, RealtimeModule],
  controllers: [
    KalsController,
    KalMembersController,
    KalStepsController,
    MilestonesController,
    TimeZonesController,
  ],
  providers: [
    FinishersService,
    HostingService,
    KalAccess,
    KalChatPolicy,
    KalLifecycle,
    KalReader,
    KalRoster,
    KalsService,
    KalUserListeners,
    MembersService,
    MilestoneReactionsService,
    MilestoneReader,
    MilestonesService,
    StepsService,
  ],
})
export class KalsModule {}
