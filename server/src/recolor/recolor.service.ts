import { buffer } from 'node:stream/consumers';
import { Injectable } from '@nestjs/common';
import type { RecolorQuery } from '@woolgather/domain/recolor/requests';
import { eq } from 'drizzle-orm';
import type { Caller } from '../access/viewer.ts';
import { Database } from '../core/database/database.ts';
import { InvalidInputError, NotFoundError } from '../core/errors.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { CostlyWork } from '../core/work/costly-work.ts';
import { MediaAccess } from '../media/media-access.ts';
import { MediaStore } from '../media/media-store.ts';
import { ProjectReader } from '../projects/project-reader.ts';
import { recolorMasks } from './recolor-masks.table.ts';
import { recolorPhoto } from './recolor-photo.ts';

@Injectable()
export class RecolorService {
  constructor(
    private readonly database: Database,
    private readonly costlyWork: CostlyWork,
    private readonly mediaAccess: MediaAccess,
    private readonly mediaUrls: MediaUrls,
    private readonly projectReader: ProjectReader,
    private readonly store: MediaStore,
  ) {}

  recolorCover(
    caller: Caller,
    projectId: string,
    query: RecolorQuery,
  ): Promise<Buffer> {
    return this.costlyWork.runTask('previews', caller, () =>
      this.renderPreview(caller.id, projectId, query),
    );
  }

  /** Yarns of one color take the first one's new color. */
  private async renderPreview(
    viewerId: string,
    projectId: string,
    { colors, size, grayscale }: RecolorQuery,
  ): Promise<Buffer> {
    const { cover, recolorable, yarns } = await this.projectReader.getProject(
      viewerId,
      projectId,
    );
    const yarnColors = yarns.map(yarn => yarn.colorHex);
    const oldColors =
      colors.length === yarns.length ? yarnColors : [...new Set(yarnColors)];
    if (colors.length !== oldColors.length) {
      throw new InvalidInputError({
        colors: `Give one color for each yarn. This project has ${yarns.length}`,
      });
    }
    const coverKey = this.mediaUrls.getKey(
      size === 'full' ? cover.url : cover.thumbUrl,
    );
    const [mask] = await this.database
      .select()
      .from(recolorMasks)
      .where(eq(recolorMasks.projectId, projectId));
    const maskImage =
      recolorable && (await this.mediaAccess.isServed(coverKey)) && mask?.image;
    const file = maskImage && (await this.store.readFile(coverKey));
    if (!file) {
      throw new NotFoundError('This project has no preview');
    }
    const layers = mask.layers.map(layer => ({
      ...layer,
      colorHex: colors[oldColors.indexOf(layer.colorHex)] ?? layer.colorHex,
    }));
    return recolorPhoto(await buffer(file), maskImage, layers, grayscale);
  }
}
