import { Body, Controller, Get, Post } from '@nestjs/common';
import {
  patternDownloadSchema,
  patternStatusListSchema,
  type PatternDownload,
  type PatternStatusList,
} from '@woolgather/domain/saved-patterns/records';
import {
  checkPatternsSchema,
  type CheckPatternsRequest,
} from '@woolgather/domain/saved-patterns/requests';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { IdParam, Returns } from '../core/http/decorators.ts';
import { SavedPatternsService } from './saved-patterns.service.ts';

@Controller('saved-patterns')
export class SavedPatternsController {
  constructor(private readonly savedPatterns: SavedPatternsService) {}

  @Get(':projectId')
  @Access('premium')
  @Returns(patternDownloadSchema)
  downloadPattern(
    @CurrentViewer() viewer: Viewer,
    @IdParam('projectId') projectId: string,
  ): Promise<PatternDownload> {
    return this.savedPatterns.downloadPattern(viewer, projectId);
  }

  /** Open to every member, because copies outlast a lapse until the next launch. */
  @Post('check')
  @Access('member')
  @RateLimited('frequent')
  @Returns(patternStatusListSchema)
  checkPatterns(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: checkPatternsSchema }) body: CheckPatternsRequest,
  ): Promise<PatternStatusList> {
    return this.savedPatterns.checkPatterns(viewer, body.patterns);
  }
}
