import Clipboard from '@react-native-clipboard/clipboard';

export interface ClipboardService {
  copyText(text: string): Promise<void>;
}

export const deviceClipboard: ClipboardService = {
  async copyText(text) {
    Clipboard.setString(text);
  },
};
