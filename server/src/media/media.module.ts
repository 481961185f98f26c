import { Module } from '@nestjs/common';
import { MediaAccess } from './media-access.ts';
import { MediaFilesController } from './media-files.controller.ts';
import { MediaController } from './media.controller.ts';
import { PhotoProcessor } from './photo-processing.ts';
import { UploadReceiver } from './upload-receiver.ts';
import { UploadSweeper } from './upload-sweeper.ts';
import { UploadsService } from './uploads.service.ts';

@Module({
  controllers: [MediaController, MediaFilesController],
  providers: [
    PhotoProcessor,
    MediaAccess,
    UploadsService,
    UploadReceiver,
    UploadSweeper,
  ],
  exports: [MediaAccess, UploadSweeper, UploadsService, UploadReceiver],
})
export class MediaModule {}
