import {
  type AttachmentFields,
  getAttachmentUri,
  parseAttachment,
} from '../domain/certifications/attachments';
import type { PickedDocument } from '../services/device/documents';
import type { FieldsOf, RecordOf } from '../services/sync/recordTypes';
import { useServices } from '../store/contexts';
import { useAttachmentStore } from './useAttachmentStore';
import { useRecordActions, useRecords } from './useRecords';

const MAX_FILE_NAME_LENGTH = 255;

/** An entry's file is stored before the entry and removed after it, so no entry lacks its file. */
export function useCeEntryActions() {
  const { crypto } = useServices();
  const store = useAttachmentStore();
  const entries = useRecords('ceEntry');
  const { saveRecord, deleteRecords } = useRecordActions('ceEntry');

  function removeFile(fields: AttachmentFields): void {
    const attachment = parseAttachment(fields);
    if (attachment) {
      store.remove(attachment);
    }
  }

  async function addFile(file: PickedDocument): Promise<AttachmentFields> {
    const attachment = { id: crypto.createId(), mimeType: file.mimeType };
    await store.add(attachment, file.uri);
    return {
      attachmentUri: getAttachmentUri(attachment),
      attachmentName: file.name.slice(0, MAX_FILE_NAME_LENGTH),
      attachmentType: file.mimeType,
    };
  }

  return {
    /** `newFile` replaces the attachment in `fields`. */
    async saveEntry(
      id: string,
      fields: FieldsOf<'ceEntry'>,
      newFile: PickedDocument | null,
    ): Promise<void> {
      const previousEntry = entries.find((entry) => entry.id === id);
      const newAttachment = newFile && (await addFile(newFile));
      const savedFields = { ...fields, ...newAttachment };
      try {
        await saveRecord(id, savedFields);
      } catch (error) {
        if (newAttachment) {
          removeFile(newAttachment);
        }
        throw error;
      }
      if (
        previousEntry &&
        previousEntry.attachmentUri !== savedFields.attachmentUri
      ) {
        removeFile(previousEntry);
      }
    },

    async deleteEntries(deletedEntries: readonly RecordOf<'ceEntry'>[]) {
      await deleteRecords(deletedEntries.map(({ id }) => id));
      deletedEntries.forEach(removeFile);
    },
  };
}
