import type { Sharing } from '../../../src/device/sharing';
import { showSystemDialog } from './systemDialog';

export const browserSharing: Sharing = {
  async shareLink({ title, url }) {
    await showSystemDialog({
      title: `Share “${title}”`,
      message: url,
      choices: ['Done'],
    });
  },
};
