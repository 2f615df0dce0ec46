import dayjs from 'dayjs';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Coffee from 'lucide-react-native/icons/coffee';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconSquare,
  RecordRow,
  SectionHeading,
} from '../../components';
import { getLocalDayNumber, toDayNumber } from '../../domain/calendarDate';
import { getMonthPeriod } from '../../domain/pay/periods';
import { listDutyDays, MAX_SHIFT_DAYS } from '../../domain/pay/shifts';
import { selectPeriodEntries } from '../../domain/pay/summary';
import { useJobs } from '../../hooks/useJobs';
import type { ShiftEntry } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { formatTime } from '../../localization/formatDate';
import { formatShiftTotal } from './format';
import { MonthCalendar } from './MonthCalendar';
import { MonthPager } from './Pager';
import { ShiftList } from './ShiftList';

const UPCOMING_SHIFT_COUNT = 3;
// Rows show no month, so the list stops before a day of the month can repeat.
const UPCOMING_DAY_COUNT = 27;

interface Props {
  ledger: readonly ShiftEntry[];
  date: string;
  onChangeDate: (date: string) => void;
}

function useMonth({ ledger, date, onChangeDate }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const month = getMonthPeriod(date);
  const entries = selectPeriodEntries(ledger, month);
  const paidMinutes = entries.reduce((sum, item) => sum + item.paidMinutes, 0);
  return {
    month,
    entries,
    total: formatShiftTotal(entries.length, paidMinutes),
    changeMonth: (firstDate: string) =>
      onChangeDate(dayjs(firstDate).isSame(today, 'month') ? today : firstDate),
    todayButton: !dayjs(date).isSame(today, 'month') && (
      <Button
        variant="tinted"
        isCompact
        label={t('shifts.calendar.backToToday')}
        onPress={() => onChangeDate(today)}
      />
    ),
  };
}

export function CalendarView(props: Props) {
  const { ledger, date, onChangeDate } = props;
  const { t } = useTranslation();
  const { getJob } = useJobs();
  const { month, total, changeMonth, todayButton } = useMonth(props);
  const selectedDay = toDayNumber(date);
  const duties = selectPeriodEntries(ledger, {
    firstDay: month.firstDay - MAX_SHIFT_DAYS,
    lastDay: month.lastDay,
  }).map((entry) => ({ entry, days: listDutyDays(entry.shift) }));
  const getDayEntries = (day: number) =>
    duties.filter(({ days }) => days.includes(day)).map(({ entry }) => entry);
  const overnightShift = getDayEntries(selectedDay - 1).findLast(
    ({ endTime }) => getLocalDayNumber(new Date(endTime)) === selectedDay,
  )?.shift;

  return (
    <ShiftList
      entries={getDayEntries(selectedDay)}
      header={
        <>
          <MonthCalendar
            date={date}
            subtitle={total}
            getDayColors={(day) =>
              getDayEntries(day).map(({ shift }) => getJob(shift.jobId).color)
            }
            onChangeMonth={changeMonth}
            onSelectDate={onChangeDate}
          />
          {todayButton}
          <SectionHeading title={dayjs(date).format('dddd, MMMM D')} />
        </>
      }
      emptyState={
        <RecordRow
          title={t('shifts.calendar.dayOff')}
          subtitle={
            overnightShift &&
            t('shifts.calendar.offFrom', {
              time: formatTime(overnightShift.end),
            })
          }
          leading={<IconSquare icon={Coffee} size={48} tone="secondary" />}
        />
      }
      furtherSection={{
        heading: <SectionHeading title={t('shifts.calendar.comingUp')} />,
        entries: selectPeriodEntries(ledger, {
          firstDay: selectedDay + 1,
          lastDay: selectedDay + UPCOMING_DAY_COUNT,
        }).slice(0, UPCOMING_SHIFT_COUNT),
      }}
    />
  );
}

export function MonthListView(props: Props) {
  const { t } = useTranslation();
  const { entries, total, changeMonth, todayButton } = useMonth(props);
  return (
    <ShiftList
      entries={entries}
      header={
        <>
          <MonthPager
            date={props.date}
            subtitle={total}
            onChange={changeMonth}
          />
          {todayButton}
        </>
      }
      emptyState={
        <EmptyState
          icon={CalendarOff}
          title={t('shifts.calendar.emptyMonth')}
          message={t('shifts.calendar.emptyMonthMessage')}
        />
      }
    />
  );
}
