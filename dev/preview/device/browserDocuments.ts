import type { Documents } from '../../../src/device/documents';
import type { LocalFile } from '../../../src/device/files';
import { chooseFiles } from './fileChooser';

async function saveFile({ uri, name }: LocalFile): Promise<boolean> {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: name,
  }).click();
  return true;
}

export const browserDocuments: Documents = {
  async pickDocument() {
    const [file] = await chooseFiles({ accept: '' });
    return file ?? null;
  },
  saveDocument: ({ name, type, text }) =>
    saveFile({
      uri: URL.createObjectURL(new Blob([text], { type })),
      name,
      type,
    }),
  saveFile,
};
