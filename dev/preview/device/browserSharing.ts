import type { Sharing } from '../../../src/device/sharing';
import { showSystemDialog } from './systemDialog';

export const browserSharing: Sharing = {
  async shareLink({ title, url, imageUri }) {
    await showSystemDialog({
      title: `Share “${title}”`,
      message: imageUri ? `${url}\nA picture is attached.` : url,
      choices: ['Done'],
    });
  },
  copyText(text) {
    navigator.clipboard
      .writeText(text)
      .catch(error => console.warn('Copying failed', error));
  },
};
