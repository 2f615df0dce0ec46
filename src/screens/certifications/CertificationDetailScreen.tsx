import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Chip,
  ChipRow,
  FloatingButton,
  Header,
  IconButton,
  RowSeparator,
  Screen,
  SectionHeading,
  Stack,
  Text,
  useContentPadding,
} from '../../components';
import { spacing } from '../../constants/metrics';
import { listCycles } from '../../domain/certifications/cycles';
import { formatDate } from '../../localization/formatDate';
import type { RecordOf } from '../../services/sync/recordTypes';
import type { ScreenProps } from '../shared/screenProps';
import { CeEntryRow } from './CeEntryRow';
import { CeProgressCard } from './CeProgressCard';
import { CertificationCard } from './CertificationCard';
import { CertificationLoader } from './CertificationLoader';
import { ReminderBanner } from './ReminderBanner';
import { useCycleLog } from './useCycleLog';

interface Props {
  certification: RecordOf<'certification'>;
}

function CertificationDetail({ certification }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const certificationId = certification.id;
  const currentIndex = certification.previousCycles.length;
  const [cycleIndex, setCycleIndex] = useState(currentIndex);
  const { cycle, entries, progress } = useCycleLog(certification, cycleIndex);

  const cycleChips = listCycles(certification).map(({ expiresOn }, index) => (
    <Chip
      key={index}
      label={
        index === currentIndex
          ? t('certifications.renewal.currentCycle')
          : t('certifications.renewal.pastCycle', {
              date: formatDate(expiresOn),
            })
      }
      isSelected={index === cycleIndex}
      onPress={() => setCycleIndex(index)}
    />
  ));

  const listHeader = (
    <>
      <ReminderBanner />
      <Stack style={styles.header}>
        <CertificationCard certification={certification} />
        {currentIndex > 0 && <ChipRow>{cycleChips.reverse()}</ChipRow>}
        {progress.requiredHours > 0 && <CeProgressCard progress={progress} />}
        <SectionHeading
          title={t('certifications.log.title')}
          trailing={
            <Text variant="caption" tone="secondary" isNumeric>
              {t('certifications.progress.logged', {
                hours: progress.loggedHours,
              })}
            </Text>
          }
        />
      </Stack>
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={certification.name}
          subtitle={certification.issuer}
          actions={
            <IconButton
              icon={Pencil}
              accessibilityLabel={t('certifications.edit.title')}
              onPress={() =>
                navigation.navigate('CertificationEdit', { certificationId })
              }
            />
          }
        />
      }>
      <FlashList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CeEntryRow entry={item} cycle={cycle} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useContentPadding({ hasFloatingButton: true })}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <Text tone="secondary" isCentered style={styles.empty}>
            {t('certifications.log.empty')}
          </Text>
        }
      />
      <FloatingButton
        accessibilityLabel={t('certifications.log.add')}
        onPress={() =>
          navigation.navigate('CeEntryEdit', { certificationId, cycleIndex })
        }
      />
    </Screen>
  );
}

export function CertificationDetailScreen({
  route,
}: ScreenProps<'CertificationDetail'>) {
  return (
    <CertificationLoader certificationId={route.params.certificationId}>
      {(certification) => (
        // A renewal, or a reminder for another certification, selects its current cycle.
        <CertificationDetail
          key={`${certification.id}/${certification.previousCycles.length}`}
          certification={certification}
        />
      )}
    </CertificationLoader>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  empty: { paddingVertical: spacing.lg },
});
