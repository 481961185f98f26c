import type { AppDependencies } from '../services/dependencies';
import { sendFile } from '../services/media';
import type { AppThunk } from './createAppStore';
import { selectDrafts, type Draft } from './draftsSlice';
import { getDraftDetails } from './draftValues';
import { selectViewer } from './sessionSlice';

// Each thunk resolves to false if the user cancels the system's save dialog.

const EXPORT_TIMEOUT_MS = 300_000;

function toExportedDraft(draft: Draft): object {
  const { createdAt, yarns, photos } = draft;
  return {
    createdAt,
    ...getDraftDetails(draft),
    yarns,
    photoUrls: photos.flatMap(photo => photo.url ?? []),
  };
}

/** The server drops an unused upload after a day, so the archive needs a fresh one of each photo. */
async function uploadLocalPhotos(
  { api, device }: AppDependencies,
  draft: Draft,
): Promise<Draft> {
  const photos = await Promise.all(
    draft.photos.map(async photo => {
      if (!photo.file) {
        return photo;
      }
      const { url } = await sendFile(api, {
        ...photo.file,
        uri: device.files.getUri(photo.file.path),
      });
      return { ...photo, url };
    }),
  );
  return { ...draft, photos };
}

/** Saves the account's records, with this phone's drafts, as one JSON file. */
export function saveExport(): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { api, device }) => {
    const records = await api.request<object>({
      url: '/me/export',
      timeoutMs: EXPORT_TIMEOUT_MS,
    });
    const drafts = selectDrafts(getState()).map(toExportedDraft);
    return device.documents.saveDocument({
      name: `woolgather-${selectViewer(getState()).username}.json`,
      type: 'application/json',
      text: JSON.stringify({ ...records, drafts }, null, 2),
    });
  };
}

/** Saves the same as a ZIP with the user's own files. It passes through a file, since it may not fit in memory. */
export function saveArchive(): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, dependencies) => {
    const { files, documents } = dependencies.device;
    const { id, username } = selectViewer(getState());
    const name = `woolgather-${username}.zip`;
    const path = `${id}/${name}`;
    const drafts: object[] = [];
    for (const draft of selectDrafts(getState())) {
      drafts.push(
        toExportedDraft(await uploadLocalPhotos(dependencies, draft)),
      );
    }
    try {
      await dependencies.api.request({
        url: '/me/archive',
        download: (url, headers) =>
          files.download(
            url,
            path,
            { ...headers, 'Content-Type': 'application/json' },
            JSON.stringify({ drafts }),
          ),
      });
      return await documents.saveFile({
        uri: files.getUri(path),
        name,
        type: 'application/zip',
      });
    } finally {
      await files.remove(path);
    }
  };
}
