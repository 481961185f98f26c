import type { Project, ProjectYarn } from '@woolgather/domain/projects/records';
import type { FileStore } from '../../device/files';
import { getRecordPath } from '../../services/patternFiles';
import type { StoredAccount } from './migrations';

type Version1ProjectField =
  | 'id'
  | 'ownerId'
  | 'owner'
  | 'title'
  | 'craft'
  | 'difficulty'
  | 'yarnWeight'
  | 'needleMm'
  | 'totalYards'
  | 'palette'
  | 'cover'
  | 'status'
  | 'featured'
  | 'curatedScore'
  | 'likeCount'
  | 'commentCount'
  | 'liked'
  | 'createdAt'
  | 'photos'
  | 'yarns'
  | 'patternNotes'
  | 'patternName'
  | 'patternDesigner'
  | 'patternUrl';

type Version1YarnField =
  | 'id'
  | 'projectId'
  | 'weight'
  | 'colorHex'
  | 'fiber'
  | 'yardsNeeded'
  | 'name'
  | 'colorName'
  | 'stashYarnId';

const PROJECT_DEFAULTS: Omit<Project, Version1ProjectField> = {
  category: null,
  audience: null,
  techniques: [],
  size: '',
  gauge: '',
  otherNeedlesMm: [],
  finishedOn: null,
  heldWeight: null,
  recolorable: false,
  allowsRecolor: true,
};

const YARN_DEFAULTS: Omit<ProjectYarn, Version1YarnField> = {
  heldTogether: false,
};

/** Writes a second file, so that a write that fails halfway leaves the first for the next attempt. */
async function migrateCopy(files: FileStore, directory: string): Promise<void> {
  const project: Project | undefined = await files
    .readText(`${directory}/project.json`)
    .then(text => JSON.parse(text).project)
    // The reader says that the copy is damaged, and offers to download it again.
    .catch(error => console.warn(`Failed to read ${directory}`, error));
  if (project) {
    const yarns = project.yarns.map(yarn => ({ ...YARN_DEFAULTS, ...yarn }));
    await files.writeText(
      getRecordPath(directory),
      JSON.stringify({ ...PROJECT_DEFAULTS, ...project, yarns }),
    );
  }
}

/** Gives each saved project the fields that version 2 added. */
export async function migratePatternCopies({
  slices,
  files,
}: StoredAccount): Promise<void> {
  const patterns = (slices.savedPatterns?.patterns ?? []) as {
    copy: { directory: string } | null;
  }[];
  for (const { copy } of patterns) {
    if (copy) {
      await migrateCopy(files, copy.directory);
    }
  }
}
