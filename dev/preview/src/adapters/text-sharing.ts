import type { TextSharing } from '@/platform/text-sharing';
import { showShareSheet } from './share-sheet';

export const browserTextSharing: TextSharing = {
  async shareText(text) {
    await showShareSheet(text, {
      label: 'Copy',
      onSelect: () => navigator.clipboard.writeText(text),
    });
  },
};
