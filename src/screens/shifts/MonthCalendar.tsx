import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  createStyles,
  playSelectionHaptic,
  Row,
  Text,
  Touchable,
} from '../../components';
import { spacing, TOUCH_TARGET } from '../../constants/metrics';
import { getWeekStart, toCalendarDate } from '../../domain/calendarDate';
import type { JobColor } from '../../domain/pay/jobs';
import { getMonthPeriod } from '../../domain/pay/periods';
import { useToday } from '../../hooks/useToday';
import { JobDot } from './JobDot';
import { MonthPager } from './Pager';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const MAX_DOT_COUNT = 3;
// Seven columns share 270 pt on the narrowest phone.
const MAX_CELL_FONT_SCALE = 1.4;

interface DayCellProps {
  date: string;
  colors: readonly JobColor[];
  isToday: boolean;
  isSelected: boolean;
  onSelect?: (date: string) => void;
}

function DayCell({
  date,
  colors,
  isToday,
  isSelected,
  onSelect,
}: DayCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const day = dayjs(date);
  const isOnDuty = colors.length > 0;
  const label = [
    day.format('dddd, MMMM D'),
    isToday && t('shifts.calendar.today'),
    isOnDuty && t('shifts.count', { count: colors.length }),
  ]
    .filter(Boolean)
    .join(', ');
  const style = [
    styles.cell,
    isOnDuty && styles.onDuty,
    isToday && styles.today,
    isSelected && styles.selected,
  ];
  const unselectedTone = isOnDuty || isToday ? 'text' : 'secondary';
  const content = (
    <>
      <Text
        variant={isOnDuty || isSelected ? 'bodyStrong' : 'body'}
        tone={isSelected ? 'onAccent' : unselectedTone}
        isNumeric
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
        {day.date()}
      </Text>
      <View style={[styles.dots, isSelected && isOnDuty && styles.dotBacking]}>
        {colors.slice(0, MAX_DOT_COUNT).map((color, index) => (
          <JobDot key={index} color={color} size={6} />
        ))}
      </View>
    </>
  );
  return onSelect ? (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onSelect(date);
      }}
      style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={style}>
      {content}
    </View>
  );
}

interface Props {
  /** A date in the month to show. It is the selected day if `onSelectDate` is set. */
  date: string;
  subtitle?: string;
  getDayColors: (dayNumber: number) => readonly JobColor[];
  onChangeMonth: (date: string) => void;
  onSelectDate?: (date: string) => void;
}

export function MonthCalendar({
  date,
  subtitle,
  getDayColors,
  onChangeMonth,
  onSelectDate,
}: Props) {
  const styles = useStyles();
  const today = useToday();
  const { firstDay, lastDay } = getMonthPeriod(date);
  const gridStart = getWeekStart(firstDay, 0);
  const weekStarts = Array.from(
    { length: Math.ceil((lastDay + 1 - gridStart) / 7) },
    (_, weekIndex) => gridStart + weekIndex * 7,
  );

  function renderDay(dayNumber: number) {
    const cellDate = toCalendarDate(dayNumber);
    return dayNumber < firstDay || dayNumber > lastDay ? (
      <View key={dayNumber} style={styles.cell} />
    ) : (
      <DayCell
        key={dayNumber}
        date={cellDate}
        colors={getDayColors(dayNumber)}
        isToday={cellDate === today}
        isSelected={onSelectDate !== undefined && cellDate === date}
        onSelect={onSelectDate}
      />
    );
  }

  return (
    <Card gap="xs" style={styles.card}>
      <MonthPager date={date} subtitle={subtitle} onChange={onChangeMonth} />
      <Row gap="xs" aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="overline"
            tone="secondary"
            isCentered
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.weekday}>
            {dayjs().day(weekday).format('dd')}
          </Text>
        ))}
      </Row>
      {weekStarts.map((weekStart) => (
        <Row key={weekStart} gap="xs">
          {WEEKDAYS.map((weekday) => renderDay(weekStart + weekday))}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: spacing.sm },
  weekday: { flex: 1, paddingVertical: spacing.xs },
  cell: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingTop: spacing.xs,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  onDuty: { backgroundColor: colors.inset },
  today: { borderColor: colors.accent },
  selected: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
  },
  dots: { height: 10, padding: 2, gap: 2, flexDirection: 'row' },
  // A teal dot is invisible on the accent fill.
  dotBacking: { borderRadius: 5, backgroundColor: colors.card },
}));
