import { Share } from 'react-native';
import type { TextSharing } from '../text-sharing';

export const nativeTextSharing: TextSharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
