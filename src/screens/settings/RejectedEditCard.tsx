import { useTranslation } from 'react-i18next';

import { Banner, Button, Text, useConfirm } from '../../components';
import { useSyncProblems } from '../../hooks/useSyncProblems';
import { formatDate } from '../../localization/formatDate';
import type { Edit } from '../../services/sync/recordEntry';
import type { UserChange } from '../../services/sync/recordTypes';

function getRecordName({ type, record }: UserChange): string | undefined {
  switch (type) {
    case 'shift':
      return record ? formatDate(record.start) : undefined;
    case 'job':
    case 'certification':
      return record?.name;
    case 'ceEntry':
      return record?.course;
    case 'paySettings':
      return undefined;
  }
}

export function RejectedEditCard({ edit }: { edit: Edit }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { discardEdit } = useSyncProblems();
  const title = [
    t(`settings.sync.types.${edit.change.type}`),
    getRecordName(edit.change),
  ]
    .filter(Boolean)
    .join(': ');

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.sync.discardQuestion'),
      message: t('settings.sync.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardEdit(edit);
    }
  }

  return (
    <Banner
      tone="error"
      title={title}
      message={t('settings.sync.rejectedMessage')}>
      <Text variant="caption" tone="secondary">
        {t('settings.sync.reason', { reason: edit.rejection ?? '' })}
      </Text>
      <Button
        isCompact
        variant="secondary"
        label={t('settings.sync.discard')}
        onPress={confirmDiscard}
      />
    </Banner>
  );
}
