import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Query,
  Req,
} from '@nestjs/common';
import { definePage, type Page } from '@woolgather/domain/pagination';
import {
  FILE_TOO_LARGE_MESSAGE,
  MAX_PATTERN_FILE_BYTES,
} from '@woolgather/domain/pattern-files/limits';
import {
  libraryUsageSchema,
  patternFileSchema,
  type LibraryUsage,
  type PatternFile,
} from '@woolgather/domain/pattern-files/records';
import {
  addPatternFileSchema,
  listPatternFilesSchema,
  renamePatternFileSchema,
  unlockPatternFileSchema,
  type AddPatternFileQuery,
  type ListPatternFilesQuery,
  type RenamePatternFileRequest,
  type UnlockPatternFileRequest,
} from '@woolgather/domain/pattern-files/requests';
import type { FastifyRequest } from 'fastify';
import {
  Access,
  CurrentViewer,
  QueuesReadsById,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { IdParam, Returns, ReturnsNothing } from '../core/http/decorators.ts';
import { AcceptsFile, readFileChunks } from '../core/http/multipart.ts';
import {
  PHOTO_TYPE_PATTERN,
  UploadReceiver,
  type AcceptedUploads,
} from '../media/upload-receiver.ts';
import {
  PatternIntakeService,
  PDF_TYPE,
  type ReceivedFile,
} from './pattern-intake.service.ts';
import { PatternLibraryService } from './pattern-library.service.ts';

function acceptPattern(
  addUpload: (upload: ReceivedFile) => Promise<PatternFile>,
): AcceptedUploads {
  return {
    handlers: [
      {
        typePattern: new RegExp(`^${PDF_TYPE}$|${PHOTO_TYPE_PATTERN.source}`),
        maxBytes: MAX_PATTERN_FILE_BYTES,
        tooLargeMessage: FILE_TOO_LARGE_MESSAGE,
        storeFile: (_ownerId, path, type) => addUpload({ path, type }),
      },
    ],
    unsupportedMessage:
      'This file isn’t a PDF. Choose a PDF, or photos of the pattern',
  };
}

@Controller('pattern-files')
@QueuesReadsById()
export class PatternFilesController {
  constructor(
    private readonly intake: PatternIntakeService,
    private readonly library: PatternLibraryService,
    private readonly receiver: UploadReceiver,
  ) {}

  @Get()
  @Access('member')
  @Returns(definePage(patternFileSchema))
  listFiles(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: listPatternFilesSchema }) query: ListPatternFilesQuery,
  ): Promise<Page<PatternFile>> {
    return this.library.listFiles(viewer, query);
  }

  @Get('usage')
  @Access('member')
  @Returns(libraryUsageSchema)
  getUsage(@CurrentViewer() viewer: Viewer): Promise<LibraryUsage> {
    return this.library.getUsage(viewer);
  }

  @Post()
  @Access('member')
  @RateLimited('frequent')
  @AcceptsFile()
  @Returns(patternFileSchema, 201)
  addFile(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: addPatternFileSchema }) { name }: AddPatternFileQuery,
    @Req() request: FastifyRequest,
  ): Promise<object> {
    let fileName = '';
    return this.receiver.receiveUpload(
      viewer,
      readFileChunks(request, partName => (fileName = partName)),
      acceptPattern(upload =>
        this.intake.addFile(viewer, upload, name ?? fileName),
      ),
    );
  }

  @Post(':id/photos')
  @Access('member')
  @RateLimited('frequent')
  @AcceptsFile()
  @Returns(patternFileSchema, 201)
  addPhoto(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @Req() request: FastifyRequest,
  ): Promise<object> {
    return this.receiver.receiveUpload(
      viewer,
      readFileChunks(request),
      acceptPattern(upload => this.intake.addPhoto(viewer, id, upload)),
    );
  }

  @Get(':id')
  @Access('member')
  @Returns(patternFileSchema)
  getFile(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
  ): Promise<PatternFile> {
    return this.library.getFile(viewer, id);
  }

  @Patch(':id')
  @Access('member')
  @RateLimited('occasional')
  @Returns(patternFileSchema)
  renameFile(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @Body({ schema: renamePatternFileSchema }) body: RenamePatternFileRequest,
  ): Promise<PatternFile> {
    return this.library.renameFile(viewer, id, body.title);
  }

  @Post(':id/password')
  @Access('member')
  @RateLimited('occasional')
  @Returns(patternFileSchema)
  unlockFile(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @Body({ schema: unlockPatternFileSchema }) body: UnlockPatternFileRequest,
  ): Promise<PatternFile> {
    return this.library.unlockFile(viewer, id, body.password);
  }

  @Delete(':id')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  deleteFile(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
  ): Promise<void> {
    return this.library.deleteFile(viewer, id);
  }
}
