import type { Readable } from 'node:stream';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Post,
  StreamableFile,
} from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  createArchiveSchema,
  deleteAccountSchema,
  type CreateArchiveRequest,
  type DeleteAccountRequest,
} from '@woolgather/domain/users/requests';
import {
  Access,
  CurrentCaller,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Caller, Viewer } from '../access/viewer.ts';
import { ReturnsNothing } from '../core/http/decorators.ts';
import { AccountArchiveService } from './account-archive.service.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { AccountExportService } from './account-export.service.ts';

function toArchiveFile(content: Readable): StreamableFile {
  return new StreamableFile(content, {
    type: 'application/zip',
    disposition: 'attachment; filename="woolgather-archive.zip"',
  });
}

@Controller('me')
export class AccountController {
  constructor(
    private readonly archiver: AccountArchiveService,
    private readonly deletion: AccountDeletionService,
    private readonly exporter: AccountExportService,
  ) {}

  @Get('export')
  @Access('member')
  @ApiOkResponse({ description: 'All of the member’s own records, as JSON' })
  async exportAccount(
    @CurrentCaller() caller: Caller,
  ): Promise<StreamableFile> {
    return new StreamableFile(await this.exporter.exportAccount(caller), {
      type: 'application/json; charset=utf-8',
      disposition: 'attachment; filename="woolgather-export.json"',
    });
  }

  @Get('archive')
  @Access('member')
  @ApiOkResponse({ description: 'A ZIP of the export and the member’s files' })
  async getArchive(@CurrentCaller() caller: Caller): Promise<StreamableFile> {
    return toArchiveFile(await this.archiver.createArchive(caller));
  }

  @Post('archive')
  @Access('member')
  @RateLimited('occasional')
  @HttpCode(200)
  @ApiOkResponse({ description: 'The same ZIP, with the phone’s drafts' })
  async createArchive(
    @CurrentCaller() caller: Caller,
    @Body({ schema: createArchiveSchema }) { drafts }: CreateArchiveRequest,
  ): Promise<StreamableFile> {
    return toArchiveFile(await this.archiver.createArchive(caller, drafts));
  }

  @Delete()
  @Access('member')
  @RateLimited('occasional')
  @ReturnsNothing()
  deleteAccount(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: deleteAccountSchema }) { password }: DeleteAccountRequest,
  ): Promise<void> {
    return this.deletion.deleteOwnAccount(viewer, password);
  }
}
