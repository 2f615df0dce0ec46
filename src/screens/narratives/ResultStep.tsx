import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  Row,
  Screen,
  ScrollBody,
  showToast,
  TextField,
} from '../../components';
import { editNarrative, findLengthError } from '../../domain/narratives/draft';
import { useServices } from '../../store/contexts';
import { MissingItemsCard } from './MissingItemsCard';
import { ReviewCards, ReviewSummary } from './ReviewCards';
import type { EditingStepProps } from './stepProps';

export function ResultStep({
  draft,
  updateDraft,
  header,
  stepPicker,
  onReview,
}: EditingStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clipboard } = useServices();

  function copyNarrative() {
    clipboard.copyText(draft.narrative).then(
      () =>
        showToast({ tone: 'success', title: t('narratives.result.copied') }),
      () =>
        showToast({ tone: 'error', title: t('narratives.result.copyFailed') }),
    );
  }

  async function saveDraft() {
    if (await updateDraft((current) => current)) {
      showToast({ tone: 'success', title: t('narratives.result.saved') });
      navigation.navigate('NarrativeDrafts');
    }
  }

  return (
    <Screen
      header={header}
      footer={
        <Row gap="sm">
          <Button
            variant="secondary"
            label={t('narratives.result.save')}
            onPress={saveDraft}
            style={styles.button}
          />
          <Button
            icon={Copy}
            label={t('narratives.result.copy')}
            isDisabled={draft.narrative === ''}
            onPress={copyNarrative}
            style={styles.button}
          />
        </Row>
      }>
      <ScrollBody keyboardDismissMode="interactive">
        {stepPicker}
        {draft.isOutdated && findLengthError(draft.notes) === null && (
          <Banner
            title={t('narratives.result.outdated')}
            message={t('narratives.result.outdatedAction')}
            onPress={onReview}
          />
        )}
        {draft.review && <ReviewSummary review={draft.review} />}
        <TextField
          multiline
          minHeight={320}
          autoCorrect={false}
          autoComplete="off"
          label={t('narratives.result.label')}
          value={draft.narrative}
          onChangeText={(text) =>
            updateDraft((current) => editNarrative(current, text))
          }
        />
        {draft.review && (
          <ReviewCards review={draft.review} updateDraft={updateDraft} />
        )}
        <MissingItemsCard draft={draft} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
