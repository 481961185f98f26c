import {
  Controller,
  Get,
  Post,
  Query,
  Req,
  StreamableFile,
} from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import {
  convertToMegabytes,
  MAX_STASH_FILE_BYTES,
  MAX_STASH_IMPORT_BODY_BYTES,
} from '@woolgather/domain/limits';
import {
  importLayoutSchema,
  previewQuerySchema,
  type PreviewQuery,
} from '@woolgather/domain/stash/import-layout';
import {
  importPreviewSchema,
  importResultSchema,
  type ImportResult,
} from '@woolgather/domain/stash/records';
import { importStashSchema } from '@woolgather/domain/stash/requests';
import { stringSchema } from '@woolgather/domain/validation/scalars';
import type { FastifyRequest } from 'fastify';
import {
  Access,
  CurrentCaller,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Caller } from '../access/viewer.ts';
import { Returns } from '../core/http/decorators.ts';
import { createStreamedReply, JSON_TYPE } from '../core/http/large-replies.ts';
import { AcceptsFile, readFileChunks } from '../core/http/multipart.ts';
import {
  AcceptsLargeJson,
  limitByteCount,
  readBodyChunks,
} from '../core/http/request-bodies.ts';
import { parseInput, parseJsonBody } from '../core/http/validation.pipe.ts';
import { StashService } from '../stash/stash.service.ts';
import { ImportService } from './import.service.ts';
import { PreviewService } from './preview.service.ts';
import { generateStashCsv } from './stash-csv.ts';

@Controller('stash')
export class StashFilesController {
  constructor(
    private readonly imports: ImportService,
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
    @Query({ schema: previewQuerySchema }) query: PreviewQuery,
  ): Promise<StreamableFile> {
    const layout = parseInput(
      importLayoutSchema,
      parseJsonBody(query.layout || '{}'),
    );
    const chunks = limitByteCount(
      readFileChunks(request),
      MAX_STASH_FILE_BYTES,
      `A stash file can be up to ${convertToMegabytes(MAX_STASH_FILE_BYTES)} MB`,
    );
    const preview = await this.previews.previewFile(caller, chunks, layout);
    return new StreamableFile(preview, { type: JSON_TYPE });
  }

  @Post('import')
  @Access('member')
  @RateLimited('frequent')
  @AcceptsLargeJson(importStashSchema)
  @Returns(importResultSchema, 201)
  importYarns(
    @CurrentCaller() caller: Caller,
    @Req() request: FastifyRequest,
  ): Promise<ImportResult> {
    return this.imports.importYarns(
      caller,
      readBodyChunks(request, MAX_STASH_IMPORT_BODY_BYTES),
    );
  }

  @Get('export')
  @Access('member')
  @RateLimited('occasional')
  @ApiProduces('text/csv')
  @Returns(stringSchema)
  async exportStash(@CurrentCaller() caller: Caller): Promise<StreamableFile> {
    const pages = await this.stash.listAllYarns(caller);
    return createStreamedReply(generateStashCsv(pages), {
      type: 'text/csv; charset=utf-8',
      disposition: 'attachment; filename="woolgather-stash.csv"',
    });
  }
}
