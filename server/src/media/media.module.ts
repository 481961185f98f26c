import { Module } from '@nestjs/common';
import { MediaController } from './media.controller.ts';
import { UploadReceiver } from './upload-receiver.ts';
import { UploadSweeper } from './upload-sweeper.ts';
import { UploadsService } from './uploads.service.ts';

@Module({
  controllers: [MediaController],
  providers: [UploadsService, UploadReceiver, UploadSweeper],
  exports: [UploadsService, UploadReceiver],
})
export class MediaModule {}
