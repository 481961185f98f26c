import { Controller, Get, Header, Query, StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import {
  recolorQuerySchema,
  type RecolorQuery,
} from '@woolgather/domain/recolor/requests';
import { stringSchema } from '@woolgather/domain/validation/scalars';
import { Access, CurrentCaller } from '../access/access.decorators.ts';
import type { Caller } from '../access/viewer.ts';
import { IdParam, Returns } from '../core/http/decorators.ts';
import { RecolorService } from './recolor.service.ts';

@Controller('projects')
export class RecolorController {
  constructor(private readonly recolor: RecolorService) {}

  @Get(':id/recolor')
  @Access('member')
  @Header('Cache-Control', 'private, no-cache')
  @ApiProduces('image/jpeg')
  @Returns(stringSchema)
  async getRecoloredCover(
    @CurrentCaller() caller: Caller,
    @IdParam() projectId: string,
    @Query({ schema: recolorQuerySchema }) query: RecolorQuery,
  ): Promise<StreamableFile> {
    const image = await this.recolor.recolorCover(caller, projectId, query);
    return new StreamableFile(image, { type: 'image/jpeg' });
  }
}
