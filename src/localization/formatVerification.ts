import dayjs from 'dayjs';

import { i18n } from './i18n';

interface Version {
  version: number;
  verifiedAt: string | null;
}

function getValues({ version, verifiedAt }: Version) {
  return {
    version,
    date: verifiedAt ? dayjs(verifiedAt).format('MMM D, YYYY') : '',
  };
}

/** "Version 2 · Mar 4, 2026". */
export function formatVersionDate(protocol: Version): string {
  return i18n.t('protocols.versionDate', getValues(protocol));
}

/** "v2 · Mar 4, 2026". */
export function formatShortVersionDate(protocol: Version): string {
  return i18n.t('protocols.shortVersionDate', getValues(protocol));
}

export function formatVerifier(verifiedBy: string | null): string {
  return i18n.t('protocols.verifiedBy', {
    verifier: verifiedBy ?? i18n.t('protocols.formerAdmin'),
  });
}
