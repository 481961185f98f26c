import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Query,
  type StreamableFile,
} from '@nestjs/common';
import {
  entryCountsSchema,
  entryListSchema,
  notebookEntrySchema,
  type EntryCounts,
  type NotebookEntry,
} from '@woolgather/domain/notebook/records';
import {
  createEntrySchema,
  entryChangeSchema,
  entryQuerySchema,
  wholeListQuerySchema,
  type CreateEntryRequest,
  type EntryChange,
  type EntryQuery,
  type WholeListQuery,
} from '@woolgather/domain/notebook/requests';
import { definePage, type Page } from '@woolgather/domain/pagination';
import { MAX_PAGE_SIZE } from '@woolgather/domain/limits';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { IdParam, Returns, ReturnsNothing } from '../core/http/decorators.ts';
import {
  createStreamedReply,
  generateItemsJson,
  iteratePages,
  JSON_TYPE,
} from '../core/http/large-replies.ts';
import { EntriesService } from './entries.service.ts';
import { EntryReader } from './entry-reader.ts';

@Controller('notebook')
export class NotebookController {
  constructor(
    private readonly entries: EntriesService,
    private readonly reader: EntryReader,
  ) {}

  @Get()
  @Access('member')
  @Returns(definePage(notebookEntrySchema))
  listEntries(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: entryQuerySchema }) query: EntryQuery,
  ): Promise<Page<NotebookEntry>> {
    return this.reader.listEntries(viewer.id, query);
  }

  /** The app keeps every open entry, to count rows and read the shopping list offline. */
  @Get('all')
  @Access('member')
  @Returns(entryListSchema)
  async listAllEntries(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: wholeListQuerySchema }) { status }: WholeListQuery,
  ): Promise<StreamableFile> {
    const pages = await iteratePages(cursor =>
      this.reader.listEntries(viewer.id, {
        status: [status],
        cursor,
        limit: MAX_PAGE_SIZE,
      }),
    );
    return createStreamedReply(generateItemsJson(pages), { type: JSON_TYPE });
  }

  @Get('counts')
  @Access('member')
  @Returns(entryCountsSchema)
  countEntries(@CurrentViewer() viewer: Viewer): Promise<EntryCounts> {
    return this.reader.countEntries(viewer.id);
  }

  @Post()
  @Access('member')
  @RateLimited('continuous')
  @Returns(notebookEntrySchema, 201)
  createEntry(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: createEntrySchema }) request: CreateEntryRequest,
  ): Promise<NotebookEntry> {
    return this.entries.createEntry(viewer.id, request);
  }

  @Get(':id')
  @Access('member')
  @Returns(notebookEntrySchema)
  getEntry(
    @CurrentViewer() viewer: Viewer,
    @IdParam() entryId: string,
  ): Promise<NotebookEntry> {
    return this.reader.getEntry(viewer.id, entryId);
  }

  @Patch(':id')
  @Access('member')
  @RateLimited('continuous')
  @Returns(notebookEntrySchema)
  updateEntry(
    @CurrentViewer() viewer: Viewer,
    @IdParam() entryId: string,
    @Body({ schema: entryChangeSchema }) change: EntryChange,
  ): Promise<NotebookEntry> {
    return this.entries.updateEntry(viewer.id, entryId, change);
  }

  @Delete(':id')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  deleteEntry(
    @CurrentViewer() viewer: Viewer,
    @IdParam() entryId: string,
  ): Promise<void> {
    return this.entries.deleteEntry(viewer.id, entryId);
  }
}
