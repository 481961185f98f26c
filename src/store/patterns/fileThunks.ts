import {
  FILE_TOO_LARGE_MESSAGE,
  MAX_PATTERN_FILE_BYTES,
} from '@woolgather/domain/pattern-files/limits';
import type { PatternFile } from '@woolgather/domain/pattern-files/records';
import { getOriginalName } from '@woolgather/domain/pattern-files/titles';
import { v4 as createUuid } from 'uuid';
import type { LocalFile } from '../../device/files';
import { cacheChanged } from '../../services/cache/changes';
import { ApiError } from '../../services/errors';
import {
  getFileUrl,
  listFileChanges,
} from '../../services/patternFileEndpoints';
import {
  downloadPrivateFile,
  getPageCacheDirectory,
} from '../../services/patternPages';
import type { AppThunk } from '../createAppStore';
import { selectViewer } from '../sessionSlice';
import { uploadFile } from '../transferThunks';

/** Patterns upload one at a time. */
export const PATTERN_TRANSFER_ID = 'pattern';

/** Adds one PDF, or the photos of one pattern. The server keeps a repeated file once, so calling it again resumes. */
export function uploadPattern(
  name: string,
  [first, ...others]: (LocalFile & { byteCount?: number | null })[],
): AppThunk<Promise<PatternFile>> {
  return async dispatch => {
    if ((first.byteCount ?? 0) > MAX_PATTERN_FILE_BYTES) {
      throw new ApiError({
        status: 413,
        code: 'too_large',
        message: FILE_TOO_LARGE_MESSAGE,
      });
    }
    const file = await dispatch(
      uploadFile<PatternFile>(PATTERN_TRANSFER_ID, first, {
        url: '/pattern-files',
        params: { name },
      }),
    );
    dispatch(cacheChanged(listFileChanges(file)));
    return dispatch(uploadPatternPhotos(file, others));
  };
}

export function uploadPatternPhotos(
  file: PatternFile,
  photos: LocalFile[],
): AppThunk<Promise<PatternFile>> {
  return async dispatch => {
    let latest = file;
    for (const photo of photos) {
      latest = await dispatch(
        uploadFile<PatternFile>(PATTERN_TRANSFER_ID, photo, {
          url: getFileUrl(file.id, '/photos'),
        }),
      );
      dispatch(cacheChanged(listFileChanges(latest)));
    }
    return latest;
  };
}

/** Asks where to save the file as it was uploaded. Resolves to false if cancelled. */
export function exportOriginal(file: PatternFile): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, dependencies) => {
    const { documents, files } = dependencies.device;
    const extension = file.kind === 'pdf' ? 'pdf' : 'zip';
    const name = getOriginalName(file.title, extension);
    const directory = `${getPageCacheDirectory(selectViewer(getState()).id)}/${createUuid()}`;
    const path = `${directory}/${name}`;
    try {
      await downloadPrivateFile(
        dependencies,
        getFileUrl(file.id, `/original?archive=${extension === 'zip'}`),
        path,
      );
      return await documents.saveFile({
        uri: files.getUri(path),
        name,
        type: `application/${extension}`,
      });
    } finally {
      await files.remove(directory);
    }
  };
}
