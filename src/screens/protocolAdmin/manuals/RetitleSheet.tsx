import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, Sheet } from '../../../components';
import { useManualActions } from '../../../hooks/useManualImports';
import type { ManualDraft } from '../../../services/api/generated';
import { createSubmitHandler } from '../../shared/createSubmitHandler';
import { SubmitButton } from '../../shared/SubmitButton';
import { protocolSchema } from '../protocolSchema';

const resolver = yupResolver(protocolSchema.pick(['title', 'category']));

interface Props {
  draft: ManualDraft;
  onClose: () => void;
}

export function RetitleSheet({ draft, onClose }: Props) {
  const { t } = useTranslation();
  const { retitleDraft } = useManualActions();
  const { title, category } = draft;
  const form = useForm({ resolver, defaultValues: { title, category } });
  const submit = createSubmitHandler(
    form,
    (text) => retitleDraft(draft, text).then(onClose),
    {
      stale_write: ['title', t('manuals.draft.stale')],
    },
  );
  return (
    <Sheet title={t('manuals.draft.rename')} onClose={onClose}>
      <FormTextField
        form={form}
        name="title"
        nextName="category"
        label={t('protocols.editor.title')}
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="category"
        label={t('protocols.editor.category')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <SubmitButton form={form} label={t('common.save')} onPress={submit} />
    </Sheet>
  );
}
