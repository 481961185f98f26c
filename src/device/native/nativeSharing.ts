import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type { Sharing } from '../sharing';

export const nativeSharing: Sharing = {
  async shareLink({ title, url, imageUri }) {
    await Share.open({
      subject: title,
      // `url` is the attachment, so the link goes in the text.
      message: `${title}\n${url}`,
      failOnCancel: false,
      ...(imageUri && {
        url: imageUri,
        type: 'image/jpeg',
        // The library's file provider covers only the internal cache.
        useInternalStorage: true,
      }),
    });
  },
  copyText: text => Clipboard.setString(text),
};
