import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components';
import type { ApiClient } from '../services/api/client';
import { getErrorCode } from '../services/api/errors';
import type { CsvImportReport, CsvTemplate } from '../services/api/generated';
import type { PickedDocument } from '../services/device/documents';
import { useServices, useSession } from '../store/contexts';
import { getErrorMessage } from './errorMessages';
import { useFileTransfer } from './useFileTransfer';

/** Mirrors MAX_CSV_BYTES in server/app/core/csv_table.py. */
const MAX_FILE_SIZE = 10 * 1024 * 1024;
const CSV_MIME_TYPE = 'text/csv';

interface Options<Report> {
  /** The route previews the file, and writes it when `confirm` is true. */
  path: string;
  /** Further query parameters. A change reloads the preview. */
  parameters?: [name: string, value: string][];
  getTemplate: (options: {
    client: ApiClient;
  }) => Promise<{ data: CsvTemplate }>;
  onFileChosen?: () => void;
  onImported: (report: Report) => void;
}

export interface CsvImport<Report> {
  fileName: string | undefined;
  /** The preview; the previous one while `isChecking` with new parameters. */
  report: Report | undefined;
  isChecking: boolean;
  isImporting: boolean;
  /** Why the file cannot be imported. */
  fileErrorMessage: string | undefined;
  /** Why the preview failed, when a retry can help. */
  requestErrorMessage: string | undefined;
  importErrorMessage: string | undefined;
  chooseFile: () => void;
  shareTemplate: () => void;
  retry: () => void;
  confirmImport: () => void;
}

export function useCsvImport<Report extends CsvImportReport>({
  path,
  parameters = [],
  getTemplate,
  onFileChosen,
  onImported,
}: Options<Report>): CsvImport<Report> {
  const { t } = useTranslation();
  const { documents, files } = useServices();
  const { client } = useSession();
  const fileTransfer = useFileTransfer();
  const [file, setFile] = useState<PickedDocument>();
  const sourceUri = file?.uri ?? '';
  const isTooLarge = !!file && file.size > MAX_FILE_SIZE;

  function uploadFile(confirm: boolean, signal?: AbortSignal) {
    const query = new URLSearchParams([
      ...parameters,
      ['confirm', `${confirm}`],
    ]);
    return fileTransfer.upload<Report>({
      method: 'POST',
      path: `${path}?${query}`,
      sourceUri,
      mimeType: CSV_MIME_TYPE,
      signal,
    });
  }

  const preview = useQuery<Report>({
    queryKey: [sourceUri, path, parameters],
    queryFn: ({ signal }) => uploadFile(false, signal),
    enabled: !!file && !isTooLarge,
    placeholderData: (report, query) =>
      query?.queryKey[0] === sourceUri ? report : undefined,
    staleTime: Infinity,
  });
  const confirmation = useMutation({ mutationFn: () => uploadFile(true) });

  async function chooseFile() {
    const pickedFile = await documents.pick(['csv']);
    if (pickedFile) {
      onFileChosen?.();
      confirmation.reset();
      setFile(pickedFile);
    }
  }

  async function shareTemplate() {
    const { data } = await getTemplate({ client });
    await files.shareText(data.fileName, data.text, CSV_MIME_TYPE);
  }

  function handleImported(report: Report) {
    const { createdCount, updatedCount } = report;
    showToast({
      tone: 'success',
      title: t('csvImport.imported'),
      message: t('csvImport.importedCounts', { createdCount, updatedCount }),
    });
    onImported(report);
  }

  const showFailure = (title: string) => (error: unknown) =>
    showToast({ tone: 'error', title, message: getErrorMessage(error) });
  const isFileInvalid = getErrorCode(preview.error) === 'invalid_csv';
  const invalidFileMessage = isFileInvalid ? preview.error?.message : undefined;
  return {
    fileName: file?.name,
    report: preview.data,
    isChecking: preview.isFetching,
    isImporting: confirmation.isPending,
    fileErrorMessage: isTooLarge ? t('csvImport.tooLarge') : invalidFileMessage,
    requestErrorMessage:
      preview.error && !isFileInvalid
        ? getErrorMessage(preview.error)
        : undefined,
    importErrorMessage: confirmation.error
      ? getErrorMessage(confirmation.error)
      : undefined,
    chooseFile: () =>
      void chooseFile().catch(showFailure(t('csvImport.pickFailed'))),
    shareTemplate: () =>
      void shareTemplate().catch(showFailure(t('csvImport.templateFailed'))),
    retry: () => void preview.refetch(),
    // A callback of `mutate` does not run after the screen has unmounted.
    confirmImport: () =>
      confirmation.mutate(undefined, { onSuccess: handleImported }),
  };
}
