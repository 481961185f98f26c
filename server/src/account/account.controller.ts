import { Body, Controller, Delete, Get, StreamableFile } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  deleteAccountSchema,
  type DeleteAccountRequest,
} from '@woolgather/domain/users/requests';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { ReturnsNothing } from '../core/http/decorators.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { AccountExportService } from './account-export.service.ts';

@Controller('me')
export class AccountController {
  constructor(
    private readonly deletion: AccountDeletionService,
    private readonly exporter: AccountExportService,
  ) {}

  @Get('export')
  @Access('member')
  @ApiOkResponse({ description: 'All of the member’s own records, as JSON' })
  async exportAccount(
    @CurrentViewer() viewer: Viewer,
  ): Promise<StreamableFile> {
    return new StreamableFile(await this.exporter.exportAccount(viewer.id), {
      type: 'application/json; charset=utf-8',
      disposition: 'attachment; filename="woolgather-export.json"',
    });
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
