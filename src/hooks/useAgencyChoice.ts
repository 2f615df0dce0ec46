import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components';
import {
  type AgencyChoice,
  type AgencyCreation,
  chooseAgency,
  createAgency,
  getAccount,
  getMembershipStatus,
  searchAgencies,
} from '../services/api/generated';
import { useSession } from '../store/contexts';
import { useAccount } from './useAccount';
import { usePreferences } from './usePreferences';

export function useAgencySearch(query: string) {
  const { client } = useSession();
  return useQuery({
    queryKey: ['agencies', query],
    queryFn: async () =>
      (await searchAgencies({ client, query: { query } })).data,
    placeholderData: keepPreviousData,
  });
}

/** Returns the function that resolves to a warning for an agency's only admin, or to null. */
export function useLastAdminWarning(): () => Promise<string | null> {
  const { t } = useTranslation();
  const { client } = useSession();
  const { isAdmin } = useAccount();
  return async () => {
    const isLastAdmin =
      isAdmin && (await getMembershipStatus({ client })).data.isLastAdmin;
    return isLastAdmin ? t('account.agency.lastAdmin') : null;
  };
}

/** Each action resolves to false when the user decides to stay in their agency. */
export function useAgencyChoice() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { client, syncEngine } = useSession();
  const { agencyId } = useAccount();
  const { setPreferences } = usePreferences();
  const getLastAdminWarning = useLastAdminWarning();

  async function confirmLeaving(): Promise<boolean> {
    return confirm({
      title: t('account.agency.leaveTitle'),
      message:
        (await getLastAdminWarning()) ?? t('account.agency.leaveMessage'),
      confirmLabel: t('account.agency.leave'),
      isDestructive: true,
    });
  }

  async function changeAgency(
    sendRequest: () => Promise<unknown>,
  ): Promise<boolean> {
    if (agencyId !== null && !(await confirmLeaving())) {
      return false;
    }
    await sendRequest();
    await syncEngine.adoptAccount((await getAccount({ client })).data);
    setPreferences({ hasChosenAgency: true });
    void syncEngine.sync();
    return true;
  }

  return {
    chooseAgency: (body: AgencyChoice) =>
      changeAgency(() => chooseAgency({ client, body })),
    createAgency: (body: AgencyCreation) =>
      changeAgency(() => createAgency({ client, body })),
  };
}
