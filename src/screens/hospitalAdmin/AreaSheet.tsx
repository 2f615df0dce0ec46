import { useTranslation } from 'react-i18next';

import { Button, Chip, Row, Sheet } from '../../components';
import { spacing } from '../../constants/metrics';
import type { AreaCount } from '../../services/api/generated';

interface Props {
  title: string;
  allLabel: string;
  areas: AreaCount[];
  selectedNames: string[];
  onToggle: (name: string) => void;
  onSelectAll: () => void;
  onClose: () => void;
}

export function AreaSheet({
  title,
  allLabel,
  areas,
  selectedNames,
  onToggle,
  onSelectAll,
  onClose,
}: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Row gap="none" isWrapping style={{ columnGap: spacing.sm }}>
        <Chip
          label={allLabel}
          isSelected={selectedNames.length === 0}
          onPress={onSelectAll}
        />
        {areas.map(({ name, rowCount }) => (
          <Chip
            key={name}
            label={t('hospitals.import.countedOption', {
              name,
              count: rowCount,
            })}
            isSelected={selectedNames.includes(name)}
            onPress={() => onToggle(name)}
          />
        ))}
      </Row>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
