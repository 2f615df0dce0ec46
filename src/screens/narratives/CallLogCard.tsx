import Check from 'lucide-react-native/icons/check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Syringe from 'lucide-react-native/icons/syringe';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Button, Card, IconButton, Stack, Text } from '../../components';
import {
  appendLogToNotes,
  type CallLog,
  formatEntry,
  getLastDoseTime,
} from '../../domain/callLog/callLog';
import { CardHeading } from './CardHeading';
import { formatCallTime } from './draftText';

export interface NotesProps {
  notes: string;
  onChangeNotes: (notes: string) => void;
}

interface Props extends NotesProps {
  log: CallLog;
  isOpen: boolean;
  onDelete?: () => void;
}

export function CallLogCard({
  log,
  isOpen,
  notes,
  onChangeNotes,
  onDelete,
}: Props) {
  const { t } = useTranslation();
  const time = formatCallTime(getLastDoseTime(log));
  const notesWithLog = appendLogToNotes(notes, log);
  const isInserted = notesWithLog === notes;
  return (
    <Card>
      <CardHeading
        icon={Syringe}
        title={t(
          isOpen ? 'narratives.callLog.current' : 'narratives.callLog.closed',
        )}
        message={time}
        trailing={
          onDelete && (
            <IconButton
              icon={Trash}
              tone="secondary"
              accessibilityLabel={t('narratives.callLog.delete', { time })}
              onPress={onDelete}
            />
          )
        }
      />
      <Stack gap="xs">
        {log.entries.map((entry) => (
          <Text key={entry.id} isNumeric>
            {formatEntry(entry)}
          </Text>
        ))}
      </Stack>
      <Button
        isCompact
        variant="tinted"
        icon={isInserted ? Check : ListPlus}
        label={t(
          isInserted
            ? 'narratives.callLog.inserted'
            : 'narratives.callLog.insert',
        )}
        isDisabled={isInserted}
        onPress={() => onChangeNotes(notesWithLog)}
      />
    </Card>
  );
}
