import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  Button,
  Field,
  playResultHaptic,
  Screen,
  ScrollBody,
  SegmentedControl,
  TextField,
} from '../../components';
import {
  editNotes,
  findLengthError,
  MAX_NOTES_LENGTH,
  MIN_NOTES_LENGTH,
  NARRATIVE_FORMATS,
} from '../../domain/narratives/draft';
import { CallLogSection } from './CallLogSection';
import { LastDraftRow } from './LastDraftRow';
import { MissingItemsCard } from './MissingItemsCard';
import type { EditingStepProps } from './stepProps';

export function NotesStep({
  draft,
  updateDraft,
  header,
  stepPicker,
  onReview,
}: EditingStepProps) {
  const { t } = useTranslation();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const lengthError = findLengthError(draft.notes);
  const isErrorShown =
    lengthError === 'tooLong' || (lengthError && wasSubmitted);
  const lengths = {
    length: draft.notes.length,
    excess: draft.notes.length - MAX_NOTES_LENGTH,
    min: MIN_NOTES_LENGTH,
    max: MAX_NOTES_LENGTH,
  };
  const setNotes = (notes: string) =>
    updateDraft((current) => editNotes(current, notes));

  function submitNotes() {
    setWasSubmitted(true);
    if (lengthError) {
      playResultHaptic('error');
    } else {
      Keyboard.dismiss();
      onReview();
    }
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          icon={ShieldCheck}
          label={t('narratives.notes.review')}
          onPress={submitNotes}
        />
      }>
      <ScrollBody keyboardDismissMode="interactive">
        {stepPicker}
        {/* No maxLength: it would silently cut off pasted or dictated text. */}
        <TextField
          multiline
          minHeight={180}
          autoCorrect={false}
          autoComplete="off"
          label={t('narratives.notes.label')}
          placeholder={t('narratives.notes.placeholder')}
          hint={t('narratives.notes.count', lengths)}
          error={
            isErrorShown
              ? t(`narratives.notes.${lengthError}`, lengths)
              : undefined
          }
          value={draft.notes}
          onChangeText={setNotes}
        />
        <Field label={t('narratives.formats.label')}>
          <SegmentedControl
            accessibilityLabel={t('narratives.formats.label')}
            options={NARRATIVE_FORMATS.map((value) => ({
              value,
              label: t(`narratives.formats.${value}`),
            }))}
            value={draft.format}
            onChange={(format) =>
              updateDraft((current) => ({ ...current, format }))
            }
          />
        </Field>
        {draft.notes === '' && draft.status === 'draft' && <LastDraftRow />}
        <CallLogSection notes={draft.notes} onChangeNotes={setNotes} />
        {lengthError === null && <MissingItemsCard draft={draft} />}
      </ScrollBody>
    </Screen>
  );
}
