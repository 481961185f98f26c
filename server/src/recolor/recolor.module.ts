import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.ts';
import { ProjectsModule } from '../projects/projects.module.ts';
import { MaskMaker } from './mask-maker.ts';
import { RecolorController } from './recolor.controller.ts';
import { RecolorService } from './recolor.service.ts';

@Module({
  imports: [MediaModule, ProjectsModule],
  controllers: [RecolorController],
  providers: [MaskMaker, RecolorService],
})
export class RecolorModule {}
