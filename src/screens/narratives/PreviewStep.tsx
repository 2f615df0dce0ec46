import { useIsFocused } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  Header,
  playSelectionHaptic,
  Screen,
  ScrollBody,
  SectionHeading,
  Stack,
  Text,
  useAndroidBack,
  useConfirm,
} from '../../components';
import { MaskedTextPreview } from '../../components/masking/MaskedTextPreview';
import { MaskedValueList } from '../../components/masking/MaskedValueList';
import { findIdentifiers } from '../../domain/masking/findIdentifiers';
import { maskText } from '../../domain/masking/placeholders';
import { applyOverrides, setValueMasked } from '../../domain/masking/preview';
import { findLengthError } from '../../domain/narratives/draft';
import { useNarrativeGeneration } from '../../hooks/useNarrativeGeneration';
import { GenerationNotice } from './GenerationNotice';
import type { DraftProps } from './stepProps';

interface Props extends DraftProps {
  onBack: () => void;
  onGenerated: () => void;
}

/** The preview and the request derive from the same spans, so they cannot differ. */
export function PreviewStep({
  draft,
  updateDraft,
  onBack,
  onGenerated,
}: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const generation = useNarrativeGeneration(draft, updateDraft);
  const detectedSpans = useMemo(
    () => findIdentifiers(draft.notes),
    [draft.notes],
  );
  const spans = applyOverrides(draft.notes, detectedSpans, draft.maskOverrides);
  const maskedNotes = maskText(draft.notes, spans);
  const isTooShort = findLengthError(maskedNotes.text) === 'tooShort';
  useAndroidBack(onBack, useIsFocused());

  function setMasked(value: string, isMasked: boolean) {
    if (generation.isPending) return;
    playSelectionHaptic();
    void updateDraft((current) => ({
      ...current,
      maskOverrides: setValueMasked(current.maskOverrides, value, isMasked),
    }));
  }

  async function sendNotes() {
    const needsConfirmation = draft.status === 'edited' && generation.isIdle;
    const isConfirmed =
      !needsConfirmation ||
      (await confirm({
        title: t('narratives.preview.replaceTitle'),
        message: t('narratives.preview.replaceMessage'),
        confirmLabel: t('narratives.preview.replace'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      generation.mutate(maskedNotes, { onSuccess: onGenerated });
    }
  }

  const maskingProps = { text: draft.notes, spans, onSetMasked: setMasked };
  return (
    <Screen
      header={
        <Header
          title={t('narratives.preview.title')}
          subtitle={t(
            generation.isPending
              ? 'narratives.preview.writing'
              : `narratives.formats.${draft.format}`,
          )}
          onBack={onBack}
        />
      }
      footer={
        <>
          <GenerationNotice error={generation.error} isTooShort={isTooShort} />
          <Button
            icon={generation.isError ? RotateCw : Sparkles}
            label={t(
              generation.isError ? 'common.retry' : 'narratives.preview.send',
            )}
            isBusy={generation.isPending}
            isDisabled={isTooShort}
            onPress={sendNotes}
          />
        </>
      }>
      <ScrollBody>
        <Banner
          tone="warning"
          title={t('narratives.preview.warningTitle')}
          message={t('narratives.preview.warning')}
        />
        <Stack gap="sm">
          <SectionHeading title={t('narratives.preview.textHeading')} />
          <Card>
            <MaskedTextPreview {...maskingProps} />
          </Card>
        </Stack>
        <Stack gap="sm">
          <SectionHeading title={t('narratives.preview.maskedHeading')} />
          <Card>
            {spans.length > 0 ? (
              <MaskedValueList {...maskingProps} />
            ) : (
              <Text tone="secondary">
                {t('narratives.preview.nothingMasked')}
              </Text>
            )}
          </Card>
        </Stack>
      </ScrollBody>
    </Screen>
  );
}
