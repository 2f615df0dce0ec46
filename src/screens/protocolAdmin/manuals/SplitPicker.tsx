import Scissors from 'lucide-react-native/icons/scissors';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '../../../components';
import { ClinicalMarkdown } from '../../../components/markdown/ClinicalMarkdown';
import { getPlainText } from '../../../domain/markdown/clinicalMarkdown';
import { useOpenLink } from '../../../hooks/useOpenLink';
import type {
  ManualDraft,
  ManualDraftPage,
} from '../../../services/api/generated';
import { SplitSheet } from './SplitSheet';

const MAX_SUGGESTED_TITLE_LENGTH = 60;

function suggestTitle(block = ''): string {
  const [firstLine = ''] = getPlainText(block).split('\n');
  return firstLine.slice(0, MAX_SUGGESTED_TITLE_LENGTH);
}

interface Props {
  draft: ManualDraft;
  page: ManualDraftPage;
}

/** The blocks of `page`, with a button at each point where a new draft can start. */
export function SplitPicker({ draft, page }: Props) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [blockIndex, setBlockIndex] = useState<number | null>(null);
  const isFirstPage = page === draft.pages[0];
  // A page without text can still start a draft.
  const blocks = page.blocks.length > 0 ? page.blocks : [''];
  return (
    <>
      <Text variant="bodyStrong" tone="secondary">
        {t('manuals.split.hint')}
      </Text>
      {blocks.map((block, index) => (
        <Fragment key={index}>
          {(index > 0 || !isFirstPage) && (
            <Button
              isCompact
              variant="tinted"
              icon={Scissors}
              label={t('manuals.split.here')}
              accessibilityLabel={t('manuals.split.before', {
                text: suggestTitle(block),
              })}
              onPress={() => setBlockIndex(index)}
            />
          )}
          <ClinicalMarkdown
            variant="body"
            markdown={block}
            onOpenLink={openLink}
          />
        </Fragment>
      ))}
      {blockIndex !== null && (
        <SplitSheet
          draft={draft}
          split={{
            pageNumber: page.pageNumber,
            blockIndex,
            title: suggestTitle(blocks[blockIndex]),
          }}
          onClose={() => setBlockIndex(null)}
        />
      )}
    </>
  );
}
