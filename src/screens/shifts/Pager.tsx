import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { IconButton, Row, Stack, Text } from '../../components';

interface Props {
  title: string;
  subtitle?: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (step: -1 | 1) => void;
}

export function Pager({
  title,
  subtitle,
  previousLabel,
  nextLabel,
  onStep,
}: Props) {
  return (
    <Row gap="none">
      <IconButton
        icon={ChevronLeft}
        tone="accent"
        accessibilityLabel={previousLabel}
        onPress={() => onStep(-1)}
      />
      <Stack gap="none" isFlexible aria-live="polite">
        <Text variant="section" role="heading" isCentered>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="secondary" isCentered>
            {subtitle}
          </Text>
        )}
      </Stack>
      <IconButton
        icon={ChevronRight}
        tone="accent"
        accessibilityLabel={nextLabel}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

interface MonthPagerProps {
  /** Any date in the month. */
  date: string;
  subtitle?: string;
  /** Receives the first date of the new month. */
  onChange: (date: string) => void;
}

export function MonthPager({ date, subtitle, onChange }: MonthPagerProps) {
  const { t } = useTranslation();
  const month = dayjs(date).startOf('month');
  return (
    <Pager
      title={month.format('MMMM YYYY')}
      subtitle={subtitle}
      previousLabel={t('shifts.calendar.previousMonth')}
      nextLabel={t('shifts.calendar.nextMonth')}
      onStep={(step) => onChange(month.add(step, 'month').format('YYYY-MM-DD'))}
    />
  );
}
