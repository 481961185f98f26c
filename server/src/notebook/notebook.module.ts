import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.ts';
import { ProjectsModule } from '../projects/projects.module.ts';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { CountersController } from './counters.controller.ts';
import { CountersService } from './counters.service.ts';
import { EntriesService } from './entries.service.ts';
import { EntryReader } from './entry-reader.ts';
import { EntrySearchIndexer } from './entry-search.ts';
import { EntryStash } from './entry-stash.ts';
import { NotebookController } from './notebook.controller.ts';
import { NotesController } from './notes.controller.ts';
import { NotesService } from './notes.service.ts';
import { PatternFileListener } from './pattern-file-listener.ts';
import { PublishListener } from './publish-listener.ts';

@Module({
  imports: [MediaModule, ProjectsModule, RealtimeModule],
  controllers: [NotebookController, NotesController, CountersController],
  providers: [
    EntriesService,
    EntryReader,
    EntrySearchIndexer,
    EntryStash,
    NotesService,
    CountersService,
    PatternFileListener,
    PublishListener,
  ],
  exports: [EntriesService],
})
export class NotebookModule {}
