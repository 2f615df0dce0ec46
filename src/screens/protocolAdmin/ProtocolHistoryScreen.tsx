import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen, ScrollBody, Sheet, Stack } from '../../components';
import { VerificationCard } from '../../components/protocols/VerificationCard';
import { useProtocolHistory } from '../../hooks/useAdminProtocols';
import {
  formatVerifier,
  formatVersionDate,
} from '../../localization/formatVerification';
import { PendingQueryState } from '../shared/PendingQueryState';
import type { ScreenProps } from '../shared/screenProps';
import { ProtocolComparison } from './ProtocolComparison';

export function ProtocolHistoryScreen({
  route,
}: ScreenProps<'ProtocolHistory'>) {
  const { t } = useTranslation();
  const query = useProtocolHistory(route.params.protocolId);
  const [openVersion, setOpenVersion] = useState(0);
  const findEntry = (version: number) =>
    query.data?.find((entry) => entry.version === version);
  const openEntry = findEntry(openVersion);
  return (
    <Screen
      header={
        <Header
          title={t('protocols.review.history')}
          subtitle={query.data?.[0]?.title}
        />
      }>
      {query.data ? (
        <ScrollBody>
          <Stack gap="sm">
            {query.data.map((entry) => (
              <VerificationCard
                key={entry.version}
                protocol={entry}
                onPress={() => setOpenVersion(entry.version)}
              />
            ))}
          </Stack>
        </ScrollBody>
      ) : (
        <PendingQueryState query={query} />
      )}
      {openEntry && (
        <Sheet
          title={formatVersionDate(openEntry)}
          subtitle={formatVerifier(openEntry.verifiedBy)}
          onClose={() => setOpenVersion(0)}>
          <ProtocolComparison
            before={findEntry(openVersion - 1)}
            after={openEntry}
          />
        </Sheet>
      )}
    </Screen>
  );
}
