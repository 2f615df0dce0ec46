import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { File } from 'expo-file-system';

import { reserveTemporaryFile } from './temporaryFiles';

export type DocumentKind = 'pdf' | 'image' | 'csv';

export interface PickedDocument {
  /** A copy in the cache directory. `files.copyIn` makes it permanent. */
  uri: string;
  name: string;
  /** In bytes. */
  size: number;
  mimeType: string;
}

export interface DocumentsService {
  /** Opens the system picker. Resolves to null when the user cancels. */
  pick(kinds: readonly DocumentKind[]): Promise<PickedDocument | null>;
}

const PICKER_TYPES: Record<DocumentKind, readonly string[]> = {
  pdf: [types.pdf],
  image: [types.images],
  // Mail and cloud providers often label a CSV file as text or as Excel.
  csv: [types.csv, types.plainText, types.xls].flat(),
};

async function pickAndCopy(
  kinds: readonly DocumentKind[],
): Promise<PickedDocument> {
  const [picked] = await pick({
    type: kinds.flatMap((kind) => PICKER_TYPES[kind]),
  });
  const name = picked.name ?? 'document';
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const file = reserveTemporaryFile(name);
  await new File(copy.localUri).move(file);
  return {
    uri: file.uri,
    name,
    size: file.size,
    mimeType: picked.type ?? 'application/octet-stream',
  };
}

export const deviceDocuments: DocumentsService = {
  async pick(kinds) {
    try {
      return await pickAndCopy(kinds);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
