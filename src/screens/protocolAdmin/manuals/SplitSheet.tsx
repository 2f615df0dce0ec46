import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, Sheet, showToast } from '../../../components';
import { useManualActions } from '../../../hooks/useManualImports';
import type { DraftSplit, ManualDraft } from '../../../services/api/generated';
import { createSubmitHandler } from '../../shared/createSubmitHandler';
import { SubmitButton } from '../../shared/SubmitButton';
import { protocolSchema } from '../protocolSchema';

const resolver = yupResolver(protocolSchema.pick(['title']));

interface Props {
  draft: ManualDraft;
  /** Its title is a suggestion. */
  split: Omit<DraftSplit, 'revision'>;
  onClose: () => void;
}

export function SplitSheet({ draft, split, onClose }: Props) {
  const { t } = useTranslation();
  const { splitDraft } = useManualActions();
  const form = useForm({ resolver, defaultValues: { title: split.title } });
  const submit = createSubmitHandler(
    form,
    async ({ title }) => {
      await splitDraft(draft, { ...split, title });
      showToast({ tone: 'success', title: t('manuals.split.done') });
    },
    {
      split_point_edited: ['title', t('manuals.split.edited')],
      stale_write: ['title', t('manuals.draft.stale')],
    },
  );
  return (
    <Sheet title={t('manuals.draft.split')} onClose={onClose}>
      <FormTextField
        form={form}
        name="title"
        label={t('manuals.split.title')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <SubmitButton
        form={form}
        label={t('manuals.split.label')}
        onPress={submit}
      />
    </Sheet>
  );
}
