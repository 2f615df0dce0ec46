import { useNavigation } from '@react-navigation/native';
import Files from 'lucide-react-native/icons/files';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Header,
  IconButton,
  SegmentedControl,
  Stack,
} from '../../components';
import { GUTTER, spacing } from '../../constants/metrics';
import { getErrorMessage } from '../../hooks/errorMessages';
import { useNarrativeDraft } from '../../hooks/useNarrativeDrafts';
import { NotesStep } from './NotesStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';

type Step = 'notes' | 'preview' | 'narrative';

export function DraftEditor({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, updateDraft, saveError } = useNarrativeDraft(draftId);
  const hasNarrative = draft.status !== 'draft';
  const [step, setStep] = useState<Step>(hasNarrative ? 'narrative' : 'notes');

  if (step === 'preview') {
    return (
      <PreviewStep
        draft={draft}
        updateDraft={updateDraft}
        onBack={() => setStep('notes')}
        onGenerated={() => setStep('narrative')}
      />
    );
  }

  const isStored = !saveError && (hasNarrative || draft.notes !== '');
  const header = (
    <>
      <Header
        title={t('narratives.title')}
        subtitle={t(
          isStored ? 'narratives.savedOnPhone' : 'narratives.staysOnPhone',
        )}
        actions={
          <IconButton
            icon={Files}
            accessibilityLabel={t('narratives.openDrafts')}
            onPress={() => navigation.navigate('NarrativeDrafts')}
          />
        }
      />
      {!!saveError && (
        <Stack style={styles.saveError}>
          <Banner
            tone="error"
            title={t('narratives.notSaved')}
            message={getErrorMessage(saveError)}
          />
        </Stack>
      )}
    </>
  );
  const stepProps = {
    draft,
    updateDraft,
    header,
    onReview: () => setStep('preview'),
    stepPicker: hasNarrative && (
      <SegmentedControl<Step>
        accessibilityLabel={t('narratives.views.label')}
        options={[
          { value: 'notes', label: t('narratives.views.notes') },
          { value: 'narrative', label: t('narratives.views.narrative') },
        ]}
        value={step}
        onChange={setStep}
      />
    ),
  };
  return step === 'narrative' && hasNarrative ? (
    <ResultStep {...stepProps} />
  ) : (
    <NotesStep {...stepProps} />
  );
}

const styles = StyleSheet.create({
  saveError: { paddingHorizontal: GUTTER, paddingTop: spacing.sm },
});
