import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components';
import type { CapabilityFilter } from '../../domain/hospitals/filter';
import { CAPABILITY_NAMES } from '../shared/hospitalLabels';
import { OptionSheet } from '../shared/OptionSheet';
import {
  formatRequirement,
  getLevelOptions,
  isLevelName,
  type LevelName,
} from './filterLabels';

interface Props {
  filter: CapabilityFilter;
  onChange: (filter: CapabilityFilter) => void;
}

export function FilterChips({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const [openLevelName, setOpenLevelName] = useState<LevelName | null>(null);
  return (
    <>
      <ChipRow>
        {CAPABILITY_NAMES.map((name) => {
          const requirement = formatRequirement(filter, name);
          return (
            <Chip
              key={name}
              label={requirement ?? t(`hospitals.capabilities.${name}`)}
              isSelected={requirement !== null}
              trailingIcon={isLevelName(name) ? ChevronDown : undefined}
              onPress={() =>
                isLevelName(name)
                  ? setOpenLevelName(name)
                  : onChange({ ...filter, [name]: !filter[name] })
              }
            />
          );
        })}
      </ChipRow>
      {openLevelName && (
        <OptionSheet
          title={t(`hospitals.editor.fields.${openLevelName}`)}
          options={getLevelOptions(openLevelName)}
          value={filter[openLevelName]}
          onSelect={(level) => onChange({ ...filter, [openLevelName]: level })}
          onClose={() => setOpenLevelName(null)}
        />
      )}
    </>
  );
}
