import { useTranslation } from 'react-i18next';

import { Banner, Text } from '../../../components';
import { ClinicalMarkdown } from '../../../components/markdown/ClinicalMarkdown';
import { useOpenLink } from '../../../hooks/useOpenLink';
import type {
  ManualDraft,
  ManualDraftPage,
} from '../../../services/api/generated';
import { AdminOfflineBanner } from '../../shared/AdminOfflineBanner';

interface Props {
  draft: ManualDraft;
  page: ManualDraftPage;
}

/** Always shows text that Verify would publish: an edited draft no longer divides by page. */
export function DraftText({ draft: { editedBodyMd }, page }: Props) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const markdown = editedBodyMd ?? page.blocks.join('\n\n');
  return (
    <>
      <AdminOfflineBanner />
      {page.flags.map((flag) => (
        <Banner
          key={flag}
          tone="warning"
          title={t(`manuals.flags.${flag}.label`)}
          message={t(`manuals.flags.${flag}.advice`)}
        />
      ))}
      {editedBodyMd !== null && <Banner title={t('manuals.draft.edited')} />}
      {markdown ? (
        <ClinicalMarkdown
          variant="body"
          markdown={markdown}
          onOpenLink={openLink}
        />
      ) : (
        <Text tone="secondary">{t('manuals.draft.noText')}</Text>
      )}
    </>
  );
}
