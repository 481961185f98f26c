import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.ts';
import { AuthModule } from '../auth/auth.module.ts';
import { AccountArchiveService } from './account-archive.service.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { AccountExportService } from './account-export.service.ts';
import { AccountController } from './account.controller.ts';
import { ReceiptSweeper } from './receipt-sweeper.ts';

@Module({
  imports: [AccessModule, AuthModule],
  controllers: [AccountController],
  providers: [
    AccountArchiveService,
    AccountDeletionService,
    AccountExportService,
    ReceiptSweeper,
  ],
})
export class AccountModule {}
