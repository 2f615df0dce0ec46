import type { ClipboardService } from '../../src/services/device/clipboard';

export const clipboardStandIn: ClipboardService = {
  copyText: (text) => navigator.clipboard.writeText(text),
};
