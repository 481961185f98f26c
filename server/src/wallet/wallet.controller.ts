import { Controller, Get, Query } from '@nestjs/common';
import {
  ledgerEntrySchema,
  walletSchema,
  type LedgerEntry,
  type Wallet,
} from '@woolgather/domain/billing/records';
import {
  definePage,
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@woolgather/domain/pagination';
import { Access, CurrentViewer } from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { Returns } from '../core/http/decorators.ts';
import { WalletService } from './wallet.service.ts';

@Controller('wallet')
export class WalletController {
  constructor(private readonly wallet: WalletService) {}

  @Get()
  @Access('member')
  @Returns(walletSchema)
  getWallet(@CurrentViewer() viewer: Viewer): Promise<Wallet> {
    return this.wallet.getWallet(viewer);
  }

  @Get('ledger')
  @Access('member')
  @Returns(definePage(ledgerEntrySchema))
  listLedgerEntries(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<LedgerEntry>> {
    return this.wallet.listLedgerEntries(viewer, query);
  }
}
