import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';

import type { TextSharing } from '../types';

export const phoneTextSharing: TextSharing = {
  copyText: (text) => {
    Clipboard.setString(text);
    return Promise.resolve();
  },
  shareText: async (message) => {
    await Share.share({ message });
  },
};
