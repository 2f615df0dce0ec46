import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components';
import { ClinicalMarkdown } from '../../components/markdown/ClinicalMarkdown';
import { useOpenLink } from '../../hooks/useOpenLink';
import { type Content, ProtocolDiff } from './ProtocolDiff';

const MODES = ['changes', 'preview'] as const;

interface Props {
  /** Absent for a first version, which has only a preview. */
  before: Content | undefined;
  after: Content;
}

export function ProtocolComparison({ before, after }: Props) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [mode, setMode] = useState<(typeof MODES)[number]>('changes');
  return (
    <>
      {before && (
        <SegmentedControl
          accessibilityLabel={t('protocols.review.view')}
          options={MODES.map((value) => ({
            value,
            label: t(`protocols.review.${value}`),
          }))}
          value={mode}
          onChange={setMode}
        />
      )}
      {before && mode === 'changes' ? (
        <ProtocolDiff before={before} after={after} />
      ) : (
        <ClinicalMarkdown markdown={after.bodyMd} onOpenLink={openLink} />
      )}
    </>
  );
}
