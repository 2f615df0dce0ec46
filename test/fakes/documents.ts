import type {
  DocumentsService,
  PickedDocument,
} from '../../src/services/device/documents';
import { createTextUri } from './files';

interface DocumentSelection {
  name: string;
  mimeType: string;
  content?: string;
  /** Defaults to the length of `content`. */
  size?: number;
}

export function createFakeDocuments() {
  let nextResult: PickedDocument | Error | null = null;

  const service: DocumentsService = {
    async pick() {
      const result = nextResult;
      nextResult = null;
      if (result instanceof Error) throw result;
      return result;
    },
  };

  return {
    ...service,
    /** Sets the result of the next `pick`, which is otherwise cancelled. */
    selectNext({ content = '', size, ...metadata }: DocumentSelection) {
      nextResult = {
        ...metadata,
        uri: createTextUri(content),
        size: size ?? content.length,
      };
    },
    failNext(error: Error) {
      nextResult = error;
    },
  };
}
