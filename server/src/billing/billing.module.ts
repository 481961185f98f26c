import { Module } from '@nestjs/common';
import { WalletModule } from '../wallet/wallet.module.ts';
import { BillingController } from './billing.controller.ts';
import { BillingService } from './billing.service.ts';
import { EntitlementsService } from './entitlements.service.ts';
import { StoreSyncService } from './store-sync.service.ts';

@Module({
  imports: [WalletModule],
  controllers: [BillingController],
  providers: [BillingService, EntitlementsService, StoreSyncService],
})
export class BillingModule {}
