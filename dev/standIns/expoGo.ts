import { File } from 'expo-file-system';
import { Share } from 'react-native';

import type { Services } from '../../src/services/services';

const MIME_TYPES = { pdf: 'application/pdf', image: 'image/*', csv: 'text/*' };

export const expoGoStandIns: Pick<Services, 'clipboard' | 'documents'> = {
  clipboard: {
    // The share sheet has a Copy action.
    async copyText(message) {
      await Share.share({ message });
    },
  },
  documents: {
    async pick(kinds) {
      const { result: file } = await File.pickFileAsync({
        mimeTypes: kinds.map((kind) => MIME_TYPES[kind]),
      });
      return (
        file && {
          uri: file.uri,
          name: file.name,
          size: file.size,
          mimeType: file.type,
        }
      );
    },
  },
};
