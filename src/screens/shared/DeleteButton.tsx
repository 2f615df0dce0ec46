import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { Button, useConfirm } from '../../components';
import { showSaveError } from '../../hooks/errorMessages';

interface Props {
  label: string;
  question: string;
  consequence: string;
  onDelete: () => Promise<void>;
}

/** Asks before it calls `onDelete`, and shows its failure. */
export function DeleteButton({
  label,
  question,
  consequence,
  onDelete,
}: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function deleteIfConfirmed(): Promise<void> {
    const isConfirmed = await confirm({
      title: question,
      message: consequence,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDelete().catch(showSaveError);
    }
  }

  return (
    <Button
      variant="destructive"
      isCompact
      icon={Trash}
      label={label}
      onPress={deleteIfConfirmed}
    />
  );
}
