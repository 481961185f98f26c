import { Module } from '@nestjs/common';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { WalletModule } from '../wallet/wallet.module.ts';
import { BillingController } from './billing.controller.ts';
import { BillingService } from './billing.service.ts';
import { EntitlementsService } from './entitlements.service.ts';
import { GrantsService } from './grants.service.ts';
import { StoreSyncService } from './store-sync.service.ts';

@Module({
  imports: [RealtimeModule, WalletModule],
  controllers: [BillingController],
  providers: [
    BillingService,
    EntitlementsService,
    GrantsService,
    StoreSyncService,
  ],
})
export class BillingModule {}
