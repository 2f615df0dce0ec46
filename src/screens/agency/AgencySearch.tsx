import Ambulance from 'lucide-react-native/icons/ambulance';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ChoiceCard,
  LoadingState,
  SearchField,
  Stack,
} from '../../components';
import { getErrorMessage } from '../../hooks/errorMessages';
import { useAgencySearch } from '../../hooks/useAgencyChoice';
import type { ListedAgency } from '../../services/api/generated';

interface Props {
  selectedId: string | null | undefined;
  onSelect: (agency: ListedAgency) => void;
  /** The choices that follow the results. */
  children: ReactNode;
}

export function AgencySearch({ selectedId, onSelect, children }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const {
    data: agencies,
    error,
    isPending,
    refetch,
  } = useAgencySearch(query.trim());
  return (
    <>
      <SearchField
        accessibilityLabel={t('account.agency.search')}
        value={query}
        onChangeText={setQuery}
      />
      <Stack gap="sm" role="radiogroup" aria-label={t('account.agency.listed')}>
        {isPending && <LoadingState />}
        {error && (
          <Banner tone="warning" title={getErrorMessage(error)}>
            <Button
              isCompact
              variant="secondary"
              label={t('common.retry')}
              onPress={() => void refetch()}
            />
          </Banner>
        )}
        {agencies?.length === 0 && (
          <Banner
            title={t('account.agency.noMatchTitle')}
            message={t('account.agency.noMatchMessage')}
          />
        )}
        {agencies?.map((agency) => (
          <ChoiceCard
            key={agency.id}
            icon={Ambulance}
            title={agency.name}
            description={[
              agency.region,
              agency.requiresJoinCode && t('account.agency.needsCode'),
            ]
              .filter(Boolean)
              .join(' · ')}
            isSelected={agency.id === selectedId}
            onSelect={() => onSelect(agency)}
          />
        ))}
        {children}
      </Stack>
    </>
  );
}
