import { FlashList } from '@shopify/flash-list';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  Header,
  RowSeparator,
  Text,
  useContentPadding,
} from '../../components';
import { DoseRow } from '../../components/dosing/DoseRow';
import { spacing } from '../../constants/metrics';
import { formatVial } from '../../domain/dosing/formatDose';
import {
  type DoseEntry,
  groupByIndication,
  listDoses,
  partitionDoses,
} from '../../domain/dosing/listDoses';
import { sortMedications } from '../../domain/dosing/medicationList';
import { useOpenDose } from '../../hooks/useLinkedDoses';
import { usePatient } from '../../hooks/usePatient';
import { useRecords } from '../../hooks/useRecords';
import { useWakeLock } from '../../hooks/useWakeLock';
import { MedicalControlButton } from '../shared/MedicalControlButton';
import { PatientScreen } from './patient/PatientScreen';

/** A string is a section heading. */
type Item = string | DoseEntry;

function PatientDoseList() {
  const { t } = useTranslation();
  const medications = useRecords('medication');
  const { weightKg } = usePatient();
  const padding = useContentPadding();
  const openDose = useOpenDose();
  useWakeLock(true);

  const items = useMemo((): Item[] => {
    const { matching, otherPopulations } = partitionDoses(
      listDoses(sortMedications(medications), weightKg),
    );
    return [
      ...groupByIndication(matching).flatMap(({ indication, entries }) => [
        indication,
        ...entries,
      ]),
      ...(otherPopulations.length > 0
        ? [t('dosing.list.otherPopulations')]
        : []),
      ...otherPopulations,
    ];
  }, [medications, weightKg, t]);

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.rule.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Text variant="section" role="heading" style={styles.heading}>
            {item}
          </Text>
        ) : (
          <DoseRow
            entry={item}
            title={formatVial(item.medication)}
            detail={item.bandedAlternative && item.rule.indication}
            onOpen={openDose}
          />
        )
      }
      ItemSeparatorComponent={RowSeparator}
      ListEmptyComponent={
        <EmptyState
          icon={ClipboardList}
          title={t('dosing.sheet.emptyTitle')}
          message={t('dosing.sheet.emptyMessage')}
        />
      }
      contentContainerStyle={{ ...padding, paddingTop: 0 }}
    />
  );
}

export function PatientSheetScreen() {
  const { t } = useTranslation();
  return (
    <PatientScreen
      weightRequirement="required"
      renderHeader={(onBack) => (
        <Header
          title={t('dosing.sheet.title')}
          subtitle={t('dosing.sheet.subtitle')}
          actions={<MedicalControlButton isInHeader />}
          onBack={onBack}
        />
      )}>
      <PatientDoseList />
    </PatientScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingHorizontal: spacing.xs },
});
