import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Sheet, Stack, useConfirm } from '../../components';
import { useCallLog } from '../../hooks/useCallLog';
import { CallLogCard, type NotesProps } from './CallLogCard';

const PAGE_SIZE = 10;

/** The latest call log, and a sheet with all of them. */
export function CallLogSection({ notes, onChangeNotes }: NotesProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { logs, openLog, deleteLog } = useCallLog();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [latestLog] = logs;
  if (!latestLog) {
    return null;
  }

  async function confirmDeletion(logId: string) {
    const isConfirmed = await confirm({
      title: t('narratives.callLog.deleteTitle'),
      message: t('narratives.callLog.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteLog(logId);
    }
  }

  return (
    <Stack gap="none">
      <CallLogCard
        log={latestLog}
        isOpen={latestLog === openLog}
        notes={notes}
        onChangeNotes={onChangeNotes}
      />
      <Button
        variant="link"
        label={t('narratives.callLog.all')}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
      />
      {isSheetOpen && (
        <Sheet
          title={t('narratives.callLog.sheetTitle')}
          subtitle={t('narratives.callLog.sheetSubtitle')}
          onClose={() => setIsSheetOpen(false)}>
          {logs.slice(0, visibleCount).map((log) => (
            <CallLogCard
              key={log.id}
              log={log}
              isOpen={log === openLog}
              notes={notes}
              onChangeNotes={(nextNotes) => {
                onChangeNotes(nextNotes);
                setIsSheetOpen(false);
              }}
              onDelete={() => confirmDeletion(log.id)}
            />
          ))}
          {logs.length > visibleCount && (
            <Button
              variant="link"
              label={t('narratives.callLog.showMore')}
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </Sheet>
      )}
    </Stack>
  );
}
