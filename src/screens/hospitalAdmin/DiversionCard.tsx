import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, IconSquare, Row, Stack, Text } from '../../components';
import { isOnDiversion } from '../../domain/hospitals/status';
import { showSaveError } from '../../hooks/errorMessages';
import { useHospitalAdmin } from '../../hooks/useHospitalAdmin';
import { useServerNow } from '../../hooks/useServerNow';
import type { HospitalRecord } from '../../services/api/generated';
import { formatDiversion } from '../shared/hospitalLabels';
import { DiversionSheet } from './DiversionSheet';
import type { RunWrite } from './useHospitalEditor';

interface Props {
  hospital: HospitalRecord;
  runWrite: RunWrite;
}

/** A diversion is sent at once, apart from the form's Save. */
export function DiversionCard({ hospital, runWrite }: Props) {
  const { t } = useTranslation();
  const { startDiversion, endDiversion } = useHospitalAdmin();
  const nowMs = useServerNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [unsentNote, setUnsentNote] = useState<string | null>(null);
  const ending = useMutation({
    mutationFn: () => runWrite(() => endDiversion(hospital)),
    onError: showSaveError,
  });
  const isActive = isOnDiversion(hospital, nowMs);
  const note = isActive ? hospital.diversionNote : '';

  return (
    <Card>
      <Row>
        <IconSquare
          icon={isActive ? TriangleAlert : CircleCheck}
          tone={isActive ? 'warning' : 'success'}
        />
        <Stack gap="none" isFlexible>
          <Text variant="row" tone={isActive ? 'warning' : 'text'}>
            {isActive
              ? formatDiversion(hospital, nowMs)
              : t('hospitals.editor.diversion.none')}
          </Text>
          {!!note && <Text variant="caption">{note}</Text>}
        </Stack>
      </Row>
      <Row gap="sm" isWrapping>
        <Button
          variant="tinted"
          isCompact
          label={t(
            `hospitals.editor.diversion.${isActive ? 'change' : 'start'}`,
          )}
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}
        />
        {isActive && (
          <Button
            variant="tinted"
            isCompact
            label={t('hospitals.editor.diversion.end')}
            isBusy={ending.isPending}
            onPress={ending.mutate}
            style={styles.button}
          />
        )}
      </Row>
      {isSheetOpen && (
        <DiversionSheet
          hospital={hospital}
          initialNote={unsentNote ?? note}
          onSubmit={(diversion) =>
            runWrite(() => startDiversion(hospital, diversion))
          }
          onClose={(typedNote) => {
            setUnsentNote(typedNote === note ? null : typedNote);
            setIsSheetOpen(false);
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
