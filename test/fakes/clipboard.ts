import type { ClipboardService } from '../../src/services/device/clipboard';

export function createFakeClipboard() {
  const copiedTexts: string[] = [];
  const service: ClipboardService = {
    async copyText(text) {
      copiedTexts.push(text);
    },
  };
  return { ...service, copiedTexts };
}
