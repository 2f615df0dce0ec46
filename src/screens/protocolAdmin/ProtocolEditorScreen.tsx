import { useTranslation } from 'react-i18next';

import { Header, Screen } from '../../components';
import { useAdminProtocol } from '../../hooks/useAdminProtocols';
import { PendingQueryState } from '../shared/PendingQueryState';
import type { ScreenProps } from '../shared/screenProps';
import { ProtocolEditor } from './ProtocolEditor';

function StoredProtocolEditor({ protocolId }: { protocolId: string }) {
  const { t } = useTranslation();
  const query = useAdminProtocol(protocolId);
  return query.data ? (
    <ProtocolEditor protocol={query.data} />
  ) : (
    <Screen header={<Header title={t('protocols.editor.editTitle')} />}>
      <PendingQueryState
        query={query}
        notFound={t('protocols.admin.deleted', { returnObjects: true })}
      />
    </Screen>
  );
}

export function ProtocolEditorScreen({ route }: ScreenProps<'ProtocolEditor'>) {
  const { protocolId } = route.params;
  return protocolId ? (
    <StoredProtocolEditor protocolId={protocolId} />
  ) : (
    <ProtocolEditor />
  );
}
