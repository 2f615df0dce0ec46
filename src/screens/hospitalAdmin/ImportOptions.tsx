import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField, SettingsGroup, SwitchRow, Text } from '../../components';
import { spacing } from '../../constants/metrics';
import type { HospitalImportOptions } from '../../hooks/useHospitalImport';
import type { HospitalImportReport } from '../../services/api/generated';
import { AreaSheet } from './AreaSheet';

interface Props {
  report: HospitalImportReport;
  options: HospitalImportOptions;
  onChange: (options: HospitalImportOptions) => void;
}

function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter((other) => other !== item)
    : [...items, item];
}

function StateField({ report, options, onChange }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  function selectState(state?: string) {
    onChange({ ...options, state, county: [] });
    setIsOpen(false);
  }
  return (
    <>
      <PickerField
        label={t('hospitals.import.state')}
        value={options.state ?? t('hospitals.import.allStates')}
        hint={options.state ? '' : t('hospitals.import.stateHint')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AreaSheet
          title={t('hospitals.import.state')}
          allLabel={t('hospitals.import.allStates')}
          areas={report.states}
          selectedNames={options.state ? [options.state] : []}
          onToggle={selectState}
          onSelectAll={() => selectState()}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function CountyField({ report, options, onChange }: Props) {
  const { t } = useTranslation();
  // Each preview uploads the file, so the selection is applied when the sheet closes.
  const [selection, setSelection] = useState<string[] | null>(null);
  return (
    <>
      <PickerField
        label={t('hospitals.import.counties')}
        value={options.county.join(', ') || t('hospitals.import.allCounties')}
        onPress={() => setSelection(options.county)}
      />
      {selection && (
        <AreaSheet
          title={t('hospitals.import.counties')}
          allLabel={t('hospitals.import.allCounties')}
          areas={report.counties}
          selectedNames={selection}
          onToggle={(name) => setSelection(toggleItem(selection, name))}
          onSelectAll={() => setSelection([])}
          onClose={() => {
            onChange({ ...options, county: selection });
            setSelection(null);
          }}
        />
      )}
    </>
  );
}

export function ImportOptions(props: Props) {
  const { t } = useTranslation();
  const { report, options, onChange } = props;
  return (
    <>
      {report.states.length > 1 && <StateField {...props} />}
      {report.counties.length > 1 && <CountyField {...props} />}
      {report.groups.length > 0 && (
        <SettingsGroup title={t('hospitals.import.groupsTitle')}>
          {report.groups.map(({ group, rowCount }) => (
            <SwitchRow
              key={group}
              label={t('hospitals.import.countedOption', {
                name: t(`hospitals.import.groups.${group}`),
                count: rowCount,
              })}
              value={options.include.includes(group)}
              onChange={() =>
                onChange({
                  ...options,
                  include: toggleItem(options.include, group),
                })
              }
            />
          ))}
          <Text
            variant="caption"
            tone="secondary"
            style={{ marginVertical: spacing.md }}>
            {t('hospitals.import.groupsMessage')}
          </Text>
        </SettingsGroup>
      )}
    </>
  );
}
