import { Controller, Get, Param, Query, StreamableFile } from '@nestjs/common';
import {
  pageContentSchema,
  type PageContent,
} from '@woolgather/domain/pattern-files/records';
import {
  originalQuerySchema,
  type OriginalQuery,
} from '@woolgather/domain/pattern-files/requests';
import { create as createDisposition } from 'content-disposition';
import {
  Access,
  CurrentViewer,
  QueuesReadsById,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { IdParam, Returns } from '../core/http/decorators.ts';
import { PatternContentService } from './pattern-content.service.ts';
import { PatternFileNotFoundError } from './pattern-files.queries.ts';

const IMAGE_OPTIONS = { type: 'image/webp' };

function parsePageNumber(text: string): number {
  if (!/^\d{1,4}$/.test(text)) {
    throw new PatternFileNotFoundError();
  }
  return Number(text);
}

function PageNumberParam(): ParameterDecorator {
  return Param('number', { transform: parsePageNumber });
}

@Controller('pattern-files/:id')
@QueuesReadsById()
export class PatternContentController {
  constructor(private readonly contents: PatternContentService) {}

  @Get('pages/:number')
  @Access('member')
  async getPageImage(
    @CurrentViewer() viewer: Viewer,
    @IdParam() fileId: string,
    @PageNumberParam() pageNumber: number,
  ): Promise<StreamableFile> {
    const page = { fileId, pageNumber };
    const image = await this.contents.readImage(viewer, page, 'imageKey');
    return new StreamableFile(image, IMAGE_OPTIONS);
  }

  @Get('pages/:number/thumbnail')
  @Access('member')
  async getPageThumbnail(
    @CurrentViewer() viewer: Viewer,
    @IdParam() fileId: string,
    @PageNumberParam() pageNumber: number,
  ): Promise<StreamableFile> {
    const page = { fileId, pageNumber };
    const image = await this.contents.readImage(viewer, page, 'thumbnailKey');
    return new StreamableFile(image, IMAGE_OPTIONS);
  }

  @Get('pages/:number/content')
  @Access('member')
  @Returns(pageContentSchema)
  getPageContent(
    @CurrentViewer() viewer: Viewer,
    @IdParam() fileId: string,
    @PageNumberParam() pageNumber: number,
  ): Promise<PageContent> {
    return this.contents.getPageContent(viewer, { fileId, pageNumber });
  }

  @Get('original')
  @Access('member')
  async getOriginal(
    @CurrentViewer() viewer: Viewer,
    @IdParam() fileId: string,
    @Query({ schema: originalQuerySchema }) { archive }: OriginalQuery,
  ): Promise<StreamableFile> {
    const original = await this.contents.readOriginal(viewer, fileId, archive);
    return new StreamableFile(original.content, {
      type: original.contentType,
      length: original.byteCount,
      disposition: createDisposition(original.name),
    });
  }
}
