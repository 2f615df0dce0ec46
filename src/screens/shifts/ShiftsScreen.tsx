import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import Settings from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  FloatingButton,
  Header,
  IconButton,
  Screen,
  ScrollBody,
  SegmentedControl,
} from '../../components';
import { GUTTER, spacing } from '../../constants/metrics';
import { useJobs } from '../../hooks/useJobs';
import { useLedger } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { OwnRecordsGate, useSaveStatus } from '../shared/ownRecords';
import { PayView } from './PayView';
import { CalendarView, MonthListView } from './ScheduleViews';

const VIEWS = ['calendar', 'list', 'pay'] as const;

export function ShiftsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const { hasSeveralJobs } = useJobs();
  const [view, setView] = useState<(typeof VIEWS)[number]>('calendar');
  const [date, setDate] = useState(useToday());

  const addShift = () => navigation.navigate('ShiftEdit', { date });
  const addRotation = () => navigation.navigate('Rotation', { date });
  const openSettings = () =>
    hasSeveralJobs
      ? navigation.navigate('Jobs')
      : navigation.navigate('PaySettings', { jobId: null });

  const header = (
    <Header
      title={t('shifts.title')}
      subtitle={useSaveStatus()}
      actions={
        <>
          {ledger.length > 0 && (
            <IconButton
              icon={Repeat}
              accessibilityLabel={t('shifts.rotation.title')}
              onPress={addRotation}
            />
          )}
          <IconButton
            icon={Settings}
            accessibilityLabel={t('shifts.settings.title')}
            onPress={openSettings}
          />
        </>
      }
    />
  );

  if (ledger.length === 0) {
    return (
      <Screen header={header}>
        <ScrollBody>
          <OwnRecordsGate>
            <EmptyState
              icon={CalendarDays}
              title={t('shifts.empty.title')}
              message={t('shifts.empty.message')}>
              <Button label={t('shifts.add')} onPress={addShift} />
              <Button
                variant="secondary"
                icon={Repeat}
                label={t('shifts.rotation.title')}
                onPress={addRotation}
              />
            </EmptyState>
          </OwnRecordsGate>
        </ScrollBody>
      </Screen>
    );
  }

  const scheduleProps = { ledger, date, onChangeDate: setDate };
  return (
    <Screen header={header}>
      <SegmentedControl
        accessibilityLabel={t('shifts.views.label')}
        options={VIEWS.map((value) => ({
          value,
          label: t(`shifts.views.${value}`),
        }))}
        value={view}
        onChange={setView}
        style={styles.views}
      />
      {view === 'calendar' && <CalendarView {...scheduleProps} />}
      {view === 'list' && <MonthListView {...scheduleProps} />}
      {view === 'pay' ? (
        <PayView ledger={ledger} />
      ) : (
        <FloatingButton
          accessibilityLabel={t('shifts.add')}
          onPress={addShift}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: {
    marginHorizontal: GUTTER,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  },
});
