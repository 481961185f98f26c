import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import {
  journalNoteSchema,
  type JournalNote,
} from '@woolgather/domain/notebook/records';
import {
  createNoteSchema,
  updateNoteSchema,
  type CreateNoteRequest,
  type UpdateNoteRequest,
} from '@woolgather/domain/notebook/requests';
import {
  definePage,
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@woolgather/domain/pagination';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { IdParam, Returns, ReturnsNothing } from '../core/http/decorators.ts';
import { NotesService } from './notes.service.ts';

@Controller('notebook/:id/notes')
export class NotesController {
  constructor(private readonly notes: NotesService) {}

  @Get()
  @Access('member')
  @Returns(definePage(journalNoteSchema))
  listNotes(
    @CurrentViewer() viewer: Viewer,
    @IdParam() entryId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<JournalNote>> {
    return this.notes.listNotes(viewer.id, entryId, query);
  }

  @Post()
  @Access('member')
  @RateLimited('continuous')
  @Returns(journalNoteSchema, 201)
  createNote(
    @CurrentViewer() viewer: Viewer,
    @IdParam() entryId: string,
    @Body({ schema: createNoteSchema }) request: CreateNoteRequest,
  ): Promise<JournalNote> {
    return this.notes.createNote(viewer.id, entryId, request);
  }

  @Patch(':noteId')
  @Access('member')
  @RateLimited('frequent')
  @Returns(journalNoteSchema)
  updateNote(
    @CurrentViewer() viewer: Viewer,
    @IdParam() entryId: string,
    @IdParam('noteId') noteId: string,
    @Body({ schema: updateNoteSchema }) request: UpdateNoteRequest,
  ): Promise<JournalNote> {
    return this.notes.updateNote(viewer.id, entryId, noteId, request);
  }

  @Delete(':noteId')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  deleteNote(
    @CurrentViewer() viewer: Viewer,
    @IdParam() entryId: string,
    @IdParam('noteId') noteId: string,
  ): Promise<void> {
    return this.notes.deleteNote(viewer.id, entryId, noteId);
  }
}
