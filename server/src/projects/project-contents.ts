import { getListingDate } from '@woolgather/domain/projects/listing-date';
import type { ProjectYarnInput } from '@woolgather/domain/projects/requests';
import {
  getMainWeight,
  getPalette,
  getTotalYards,
} from '@woolgather/domain/projects/yarn-summary';
import { eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../core/database/database.ts';
import type { StoredPhoto } from '../media/media-keys.ts';
import {
  projectPhotos,
  projectYarns,
  type ProjectRow,
  type ProjectYarnRow,
} from './projects.table.ts';

export function getYarnColumns(
  yarns: ProjectYarnInput[],
  heldWeight?: ProjectRow['heldWeight'],
): Pick<ProjectRow, 'yarnWeight' | 'palette' | 'totalYards'> {
  return {
    yarnWeight: getMainWeight(yarns, heldWeight),
    palette: getPalette(yarns),
    totalYards: getTotalYards(yarns),
  };
}

export function getDateColumns(
  publishedAt: Date,
  finishedOn?: ProjectRow['finishedOn'],
): Pick<ProjectRow, 'publishedAt' | 'createdAt'> {
  return { publishedAt, createdAt: getListingDate(publishedAt, finishedOn) };
}

export function getCoverColumns([cover]: StoredPhoto[]): Pick<
  ProjectRow,
  'coverKey' | 'coverWidth' | 'coverHeight'
> {
  return {
    coverKey: cover.key,
    coverWidth: cover.width,
    coverHeight: cover.height,
  };
}

export function listYarns(
  executor: Executor,
  projectId: string,
): Promise<ProjectYarnRow[]> {
  return executor
    .select()
    .from(projectYarns)
    .where(eq(projectYarns.projectId, projectId))
    .orderBy(projectYarns.position);
}

export async function insertYarns(
  transaction: Transaction,
  projectId: string,
  yarns: ProjectYarnInput[],
): Promise<void> {
  await transaction
    .insert(projectYarns)
    .values(yarns.map((yarn, position) => ({ ...yarn, projectId, position })));
}

export async function deleteYarns(
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  await transaction
    .delete(projectYarns)
    .where(eq(projectYarns.projectId, projectId));
}

export async function insertPhotos(
  transaction: Transaction,
  projectId: string,
  photos: StoredPhoto[],
): Promise<void> {
  await transaction
    .insert(projectPhotos)
    .values(photos.map(({ key }, position) => ({ key, projectId, position })));
}

/** Returns the keys of the photos. */
export async function deletePhotos(
  transaction: Transaction,
  projectId: string,
): Promise<string[]> {
  const photos = await transaction
    .delete(projectPhotos)
    .where(eq(projectPhotos.projectId, projectId))
    .returning();
  return photos.map(photo => photo.key);
}
