import type { Documents } from '../../../src/device/documents';
import { chooseFiles } from './fileChooser';

export const browserDocuments: Documents = {
  async pickDocument() {
    const [file] = await chooseFiles({ accept: '' });
    return file ?? null;
  },
  async saveDocument({ name, type, text }) {
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(new Blob([text], { type })),
      download: name,
    }).click();
    return true;
  },
};
