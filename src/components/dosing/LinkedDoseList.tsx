import type Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { formatVial, formatWeightKg } from '../../domain/dosing/formatDose';
import { type DoseEntry, partitionDoses } from '../../domain/dosing/listDoses';
import { SectionHeading, Stack } from '..';
import { DoseRow } from './DoseRow';

interface Props {
  entries: DoseEntry[];
  weightKg: Big | null;
  onOpen: (entry: DoseEntry) => void;
}

/** Renders nothing when no dose of the protocol applies. */
export function LinkedDoseList({ entries, weightKg, onOpen }: Props) {
  const { t } = useTranslation();
  const { matching, otherPopulations } = partitionDoses(entries);
  const title = weightKg
    ? t('dosing.linked.titleAtWeight', { weight: formatWeightKg(weightKg) })
    : t('dosing.linked.title');
  const sections = [
    { title, entries: matching },
    { title: t('dosing.list.otherPopulations'), entries: otherPopulations },
  ];
  return sections
    .filter((section) => section.entries.length > 0)
    .map((section) => (
      <Stack key={section.title} gap="sm">
        <SectionHeading title={section.title} />
        {section.entries.map((entry) => (
          <DoseRow
            key={entry.rule.id}
            entry={entry}
            title={formatVial(entry.medication)}
            detail={entry.rule.indication}
            onOpen={onOpen}
          />
        ))}
      </Stack>
    ));
}
