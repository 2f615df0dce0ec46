import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ErrorState,
  Header,
  LoadingState,
  RecordRow,
  RowSeparator,
  Screen,
  SearchField,
  SectionHeading,
  Stack,
  useContentPadding,
} from '../../components';
import { spacing } from '../../constants/metrics';
import { getErrorMessage } from '../../hooks/errorMessages';
import { useAgencyDetail, useMembers } from '../../hooks/useAgencyAdmin';
import type { Member } from '../../services/api/generated';
import { AdminOfflineBanner } from '../shared/AdminOfflineBanner';
import { JoinCodeCard } from './JoinCodeCard';
import { MemberSheet } from './MemberSheet';

export function MembersScreen() {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const agency = useAgencyDetail();
  const members = useMembers();
  const [query, setQuery] = useState('');
  const [openMember, setOpenMember] = useState<Member | null>(null);
  const header = (
    <Header
      title={t('agencyAdmin.members.label')}
      subtitle={agency.data?.name}
    />
  );

  if (!agency.data || !members.data) {
    const error = agency.error ?? members.error;
    const retry = () => void Promise.all([agency.refetch(), members.refetch()]);
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState message={getErrorMessage(error)} onRetry={retry} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  const matchingMembers = members.data.filter(({ email }) =>
    email.includes(query.trim().toLowerCase()),
  );
  const adminCount = members.data.filter(({ role }) => role === 'admin').length;
  return (
    <Screen header={header}>
      <FlashList
        data={matchingMembers}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          <Stack style={{ paddingBottom: spacing.sm }}>
            <AdminOfflineBanner />
            <JoinCodeCard agency={agency.data} />
            <SearchField
              accessibilityLabel={t('agencyAdmin.members.search')}
              value={query}
              onChangeText={setQuery}
            />
            <SectionHeading
              title={t('agencyAdmin.members.count', {
                count: matchingMembers.length,
              })}
            />
          </Stack>
        }
        renderItem={({ item: member }) => (
          <RecordRow
            title={member.email}
            subtitle={t(`settings.roles.${member.role}`)}
            onPress={() => setOpenMember(member)}
          />
        )}
      />
      {openMember && (
        <MemberSheet
          member={openMember}
          isLastAdmin={openMember.role === 'admin' && adminCount === 1}
          onClose={() => setOpenMember(null)}
        />
      )}
    </Screen>
  );
}
