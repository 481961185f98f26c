import { Body, Controller, Delete } from '@nestjs/common';
import {
  deleteAccountSchema,
  type DeleteAccountRequest,
} from '@woolgather/domain/users/requests';
import { Access, CurrentViewer } from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { ReturnsNothing } from '../core/http/decorators.ts';
import { AccountDeletionService } from './account-deletion.service.ts';

@Controller('me')
export class AccountController {
  constructor(private readonly deletion: AccountDeletionService) {}

  @Delete()
  @Access('member')
  @ReturnsNothing()
  deleteAccount(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: deleteAccountSchema }) { password }: DeleteAccountRequest,
  ): Promise<void> {
    return this.deletion.deleteOwnAccount(viewer, password);
  }
}
