import type { PatternFile } from '@woolgather/domain/pattern-files/records';
import { runWithTemporaryFile } from '../../../server/src/core/temporary-files.ts';
import {
  PatternIntakeService,
  PDF_TYPE,
} from '../../../server/src/pattern-files/pattern-intake.service.ts';
import { RenderWorker } from '../../../server/src/pattern-files/rendering/render-worker.ts';
import type { SeedContext } from '../seed-context.ts';
import { drawPatternPdf, type SamplePattern } from './draw-pattern-pdf.ts';

/** Adds `pattern` to a sample member's library, renders its pages, and returns the file's id. */
export async function seedPatternFile(
  context: SeedContext,
  username: string,
  pattern: SamplePattern,
): Promise<PatternFile['id']> {
  const viewer = await context.getViewer(username);
  const type = { ext: 'pdf', mime: PDF_TYPE };
  const file = await runWithTemporaryFile(await drawPatternPdf(pattern), path =>
    context.app
      .get(PatternIntakeService)
      .addFile(viewer, { path, type }, pattern.title),
  );
  const worker = context.app.get(RenderWorker);
  while (await worker.renderNextFile()) {}
  return file.id;
}
