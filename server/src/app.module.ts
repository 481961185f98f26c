import { Module } from '@nestjs/common';
import { AccessModule } from './access/access.module.ts';
import { AccountModule } from './account/account.module.ts';
import { AdsModule } from './ads/ads.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { BillingModule } from './billing/billing.module.ts';
import { BlocksModule } from './blocks/blocks.module.ts';
import { ChatModule } from './chat/chat.module.ts';
import { ConversationsModule } from './conversations/conversations.module.ts';
import { CoreModule } from './core/core.module.ts';
import { ErrorReportsController } from './error-reports.controller.ts';
import { FeedModule } from './feed/feed.module.ts';
import { FollowsModule } from './follows/follows.module.ts';
import { GiftsModule } from './gifts/gifts.module.ts';
import { HealthController } from './health.controller.ts';
import { ModerationModule } from './moderation/moderation.module.ts';
import { NotebookModule } from './notebook/notebook.module.ts';
import { NotificationsModule } from './notifications/notifications.module.ts';
import { PlatformAuthModule } from './platform-auth/platform-auth.module.ts';
import { KalsModule } from './kals/kals.module.ts';
import { LegalModule } from './legal/legal.module.ts';
import { LinksModule } from './links/links.module.ts';
import { MediaModule } from './media/media.module.ts';
import { PatternFilesModule } from './pattern-files/pattern-files.module.ts';
import { ProfilesModule } from './profiles/profiles.module.ts';
import { ProjectsModule } from './projects/projects.module.ts';
import { PushModule } from './push/push.module.ts';
import { ReadingsModule } from './readings/readings.module.ts';
import { RecolorModule } from './recolor/recolor.module.ts';
import { SavedPatternsModule } from './saved-patterns/saved-patterns.module.ts';
import { SuggestionsModule } from './suggestions/suggestions.module.ts';
import { StashFilesModule } from './stash-files/stash-files.module.ts';
import { StashModule } from './stash/stash.module.ts';
import { VideosModule } from './videos/videos.module.ts';

@Module({
  imports: [
    CoreModule,
    AccessModule,
    BlocksModule,
    FollowsModule,
    MediaModule,
    PushModule,
    AuthModule,
    ProjectsModule,
    RecolorModule,
    FeedModule,
    SuggestionsModule,
    PlatformAuthModule,
    StashModule,
    StashFilesModule,
    NotebookModule,
    ChatModule,
    ConversationsModule,
    KalsModule,
    BillingModule,
    AdsModule,
    VideosModule,
    GiftsModule,
    PatternFilesModule,
    ReadingsModule,
    SavedPatternsModule,
    ModerationModule,
    NotificationsModule,
    ProfilesModule,
    AccountModule,
    LegalModule,
    LinksModule,
  ],
  controllers: [ErrorReportsController, HealthController],
})
export class AppModule {}
