import { Share } from 'react-native';
import type { Sharing } from '../sharing';

export const nativeSharing: Sharing = {
  async shareLink({ title, url }) {
    // Android ignores the `url` field.
    await Share.share({ title, message: `${title}\n${url}` });
  },
};
