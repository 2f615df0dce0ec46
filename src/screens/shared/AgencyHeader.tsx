import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RootHeader } from '../../components';
import { useAccount } from '../../hooks/useAccount';

interface Props {
  title: string;
  actions?: ReactNode;
}

/** A tab's header, which names the agency whose data it shows. */
export function AgencyHeader({ title, actions }: Props) {
  const { t } = useTranslation();
  const { agency, agencyId } = useAccount();
  const subtitle = agencyId === null ? t('common.noAgency.name') : agency?.name;
  return <RootHeader title={title} subtitle={subtitle} actions={actions} />;
}
