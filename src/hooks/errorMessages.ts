import { showToast } from '../components';
import { i18n } from '../localization/i18n';
import { getErrorCode, getErrorStatus } from '../services/api/errors';
import { StorageError } from '../services/storage/table';

/** The message for a failure that any action can have. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof StorageError) {
    return i18n.t('common.errors.storage');
  }
  if (getErrorStatus(error) === 429) {
    return i18n.t('common.errors.tooManyAttempts');
  }
  const code = getErrorCode(error);
  return i18n.t(
    code === 'offline' || code === 'timeout'
      ? `common.errors.${code}`
      : 'common.errors.unexpected',
  );
}

export function showSaveError(error: unknown): void {
  showToast({
    tone: 'error',
    title: i18n.t('common.saveFailed'),
    message: getErrorMessage(error),
  });
}
