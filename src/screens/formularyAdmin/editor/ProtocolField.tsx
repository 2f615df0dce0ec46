import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  PickerField,
  RecordRow,
  SearchField,
  Sheet,
  Stack,
} from '../../../components';
import { filterBySearchQuery } from '../../../domain/search/filterBySearchQuery';
import { useRecords } from '../../../hooks/useRecords';
import { getProtocolTitle } from '../ruleText';

// A sheet is not virtualized; the search reaches the rest.
const MAX_LISTED_COUNT = 30;

interface Props {
  value: string | null;
  onChange: (protocolId: string | null) => void;
}

function ProtocolSearch({ onChange }: Pick<Props, 'onChange'>) {
  const { t } = useTranslation();
  const protocols = useRecords('protocol');
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () =>
      filterBySearchQuery(protocols, query, ({ title }) => title)
        .sort((left, right) => (left.title < right.title ? -1 : 1))
        .slice(0, MAX_LISTED_COUNT),
    [protocols, query],
  );
  return (
    <Stack gap="sm">
      <SearchField
        accessibilityLabel={t('formulary.rule.searchProtocols')}
        value={query}
        onChangeText={setQuery}
      />
      <RecordRow
        title={t('formulary.rule.noProtocol')}
        onPress={() => onChange(null)}
      />
      {matches.map(({ id, title, category }) => (
        <RecordRow
          key={id}
          title={title}
          subtitle={category}
          onPress={() => onChange(id)}
        />
      ))}
    </Stack>
  );
}

export function ProtocolField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const protocols = useRecords('protocol');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('formulary.rule.protocol')}
        placeholder={t('formulary.rule.noProtocol')}
        value={value === null ? undefined : getProtocolTitle(protocols, value)}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <Sheet
          title={t('formulary.rule.protocol')}
          onClose={() => setIsOpen(false)}>
          <ProtocolSearch
            onChange={(protocolId) => {
              onChange(protocolId);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
