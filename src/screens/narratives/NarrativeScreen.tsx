import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, LoadingState, Screen } from '../../components';
import { useNarrativeDrafts } from '../../hooks/useNarrativeDrafts';
import { useServices } from '../../store/contexts';
import type { ScreenProps } from '../shared/screenProps';
import { DraftEditor } from './DraftEditor';

export function NarrativeScreen({ route }: ScreenProps<'Narrative'>) {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const { isLoaded } = useNarrativeDrafts();
  const [newDraftId] = useState(() => crypto.createId());
  const draftId = route.params?.draftId ?? newDraftId;
  return isLoaded ? (
    <DraftEditor key={draftId} draftId={draftId} />
  ) : (
    <Screen header={<Header title={t('narratives.title')} />}>
      <LoadingState />
    </Screen>
  );
}
