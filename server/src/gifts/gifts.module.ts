import { Module } from '@nestjs/common';
import { WalletModule } from '../wallet/wallet.module.ts';
import { GiftCatalogService } from './gift-catalog.service.ts';
import { GiftsController } from './gifts.controller.ts';
import { GiftsService } from './gifts.service.ts';

@Module({
  imports: [WalletModule],
  controllers: [GiftsController],
  providers: [GiftCatalogService, GiftsService],
})
export class GiftsModule {}
