import { Readable } from 'node:stream';
import {
  Body,
  Controller,
  Get,
  Post,
  Req,
  StreamableFile,
} from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { ApiProduces } from '@nestjs/swagger';
import {
  convertToMegabytes,
  MAX_STASH_FILE_BYTES,
  MAX_STASH_IMPORT_BODY_BYTES,
} from '@woolgather/domain/limits';
import {
  importPreviewSchema,
  importResultSchema,
  type ImportResult,
} from '@woolgather/domain/stash/records';
import {
  importStashSchema,
  type ImportStashRequest,
} from '@woolgather/domain/stash/requests';
import { stringSchema } from '@woolgather/domain/validation/scalars';
import type { FastifyRequest } from 'fastify';
import {
  Access,
  CurrentCaller,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Caller, Viewer } from '../access/viewer.ts';
import { Returns } from '../core/http/decorators.ts';
import {
  AcceptsFile,
  limitByteCount,
  readFileChunks,
} from '../core/http/multipart.ts';
import { StashService } from '../stash/stash.service.ts';
import { validateImportedYarns } from './import-validation.ts';
import { PreviewService } from './preview.service.ts';
import { generateStashCsv } from './stash-csv.ts';

@Controller('stash')
export class StashFilesController {
  constructor(
    private readonly previews: PreviewService,
    private readonly stash: StashService,
  ) {}

  @Post('import/preview')
  @Access('member')
  @RateLimited('frequent')
  @AcceptsFile()
  @Returns(importPreviewSchema)
  async previewFile(
    @CurrentCaller() caller: Caller,
    @Req() request: FastifyRequest,
  ): Promise<StreamableFile> {
    const chunks = limitByteCount(
      readFileChunks(request),
      MAX_STASH_FILE_BYTES,
      `A stash file can be up to ${convertToMegabytes(MAX_STASH_FILE_BYTES)} MB`,
    );
    return new StreamableFile(await this.previews.previewFile(caller, chunks), {
      type: 'application/json; charset=utf-8',
    });
  }

  @Post('import')
  @Access('member')
  @RateLimited('frequent')
  @RouteConfig({ bodyLimit: MAX_STASH_IMPORT_BODY_BYTES })
  @Returns(importResultSchema, 201)
  async importYarns(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: importStashSchema }) { yarns }: ImportStashRequest,
  ): Promise<ImportResult> {
    return this.stash.importYarns(viewer, await validateImportedYarns(yarns));
  }

  @Get('export')
  @Access('member')
  @ApiProduces('text/csv')
  @Returns(stringSchema)
  async exportStash(@CurrentViewer() viewer: Viewer): Promise<StreamableFile> {
    const yarns = await this.stash.listAllYarns(viewer);
    return new StreamableFile(Readable.from(generateStashCsv(yarns)), {
      type: 'text/csv; charset=utf-8',
      disposition: 'attachment; filename="woolgather-stash.csv"',
    });
  }
}
