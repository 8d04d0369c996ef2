import type { TextSharing } from '@/platform/text-sharing';

export function createFakeTextSharing(): TextSharing & { sharedTexts: string[] } {
  const sharedTexts: string[] = [];
  return {
    sharedTexts,
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
}
