import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.ts';
import { AdsController } from './ads.controller.ts';
import { AdsService } from './ads.service.ts';

@Module({
  imports: [MediaModule],
  controllers: [AdsController],
  providers: [AdsService],
})
export class AdsModule {}
