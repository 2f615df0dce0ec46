import dayjs from 'dayjs';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { IconButton, RecordRow, Sheet, Stack, Text } from '../../components';
import { joinDetails } from '../../components/dosing/doseText';
import { type CallLog, formatEntry } from '../../domain/callLog/callLog';
import { formatQuantity } from '../../domain/dosing/formatDose';
import { formatAge } from '../../localization/formatAge';
import { useUndoDose } from './useUndoDose';

interface Props {
  log: CallLog;
  nowMs: number;
  onClose: () => void;
}

export function CallLogSheet({ log, nowMs, onClose }: Props) {
  const { t } = useTranslation();
  const { requestUndo, isUndoBlocked } = useUndoDose();
  return (
    <Sheet title={t('dosing.given.log')} onClose={onClose}>
      <Stack gap="sm">
        {[...log.entries].reverse().map((entry) => (
          <RecordRow
            key={entry.id}
            title={entry.medicationName}
            subtitle={joinDetails(
              dayjs(entry.givenAtMs).format('HH:mm'),
              formatAge(entry.givenAtMs, nowMs),
            )}
            trailing={
              <IconButton
                icon={Undo2}
                tone="secondary"
                accessibilityLabel={t('dosing.given.undo', {
                  entry: formatEntry(entry),
                })}
                isDisabled={isUndoBlocked}
                onPress={() => void requestUndo(entry)}
              />
            }>
            <Text
              variant="bodyStrong"
              tone="accent"
              isNumeric>{`${formatQuantity(entry.amount, entry)} ${entry.route}`}</Text>
          </RecordRow>
        ))}
      </Stack>
    </Sheet>
  );
}
