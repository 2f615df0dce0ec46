import Timer from 'lucide-react-native/icons/timer';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Chip, ChipRow } from '../../components';
import { getBaseCents } from '../../domain/pay/ledger';
import {
  findOverlappingShifts,
  findTimesError,
  getPaidMinutes,
} from '../../domain/pay/shifts';
import { useRecords } from '../../hooks/useRecords';
import { formatWeekdayDate } from '../../localization/formatDate';
import { DateFields } from '../shared/DateFields';
import { formatDuration, formatMoney, formatShift } from './format';
import {
  getEndAfter,
  moveEndDate,
  readShift,
  type ShiftValues,
} from './shiftForm';

const COMMON_SHIFT_HOURS = [8, 10, 12, 24, 48];

interface Props {
  values: ShiftValues;
}

export function ShiftTimeFields({ values }: Props) {
  const { t } = useTranslation();
  const form = useFormContext<ShiftValues>();

  function setEnd(end: Pick<ShiftValues, 'endDate' | 'endTime'>): void {
    form.setValue('endTime', end.endTime, { shouldDirty: true });
    form.setValue('endDate', end.endDate, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }

  return (
    <>
      <DateFields
        fields={[
          {
            name: 'startDate',
            label: t('shifts.fields.startDate'),
            formatValue: formatWeekdayDate,
            onChange: (date) =>
              form.setValue('endDate', moveEndDate(form.getValues(), date)),
          },
          {
            name: 'startTime',
            mode: 'time',
            label: t('shifts.fields.startTime'),
          },
        ]}
      />
      <DateFields
        fields={[
          {
            name: 'endDate',
            label: t('shifts.fields.endDate'),
            formatValue: formatWeekdayDate,
          },
          { name: 'endTime', mode: 'time', label: t('shifts.fields.endTime') },
        ]}
      />
      <ChipRow>
        {COMMON_SHIFT_HOURS.map((hours) => (
          <Chip
            key={hours}
            label={formatDuration(hours * 60)}
            accessibilityLabel={t('shifts.edit.setLength', { count: hours })}
            onPress={() => setEnd(getEndAfter(values, hours))}
          />
        ))}
      </ChipRow>
    </>
  );
}

/** The paid time and any overlap of the shift as it is typed. */
export function ShiftOutcome({ values, shiftId }: Props & { shiftId: string }) {
  const { t } = useTranslation();
  const otherShifts = useRecords('shift').filter(({ id }) => id !== shiftId);
  const shift = readShift(values);
  if (findTimesError(shift)) {
    return null;
  }
  const paidMinutes = getPaidMinutes(shift);
  const overlappingShifts = findOverlappingShifts(shift, otherShifts);
  const hasClockChange =
    new Date(shift.start).getTimezoneOffset() !==
    new Date(shift.end).getTimezoneOffset();
  const amount = formatMoney(getBaseCents(paidMinutes, shift.rate));
  return (
    <>
      <Banner
        icon={Timer}
        title={t('shifts.edit.paid', { duration: formatDuration(paidMinutes) })}
        message={[
          shift.rate > 0 && t('shifts.edit.basePay', { amount }),
          hasClockChange && t('shifts.edit.clockChange'),
        ]
          .filter(Boolean)
          .join('. ')}
      />
      {overlappingShifts[0] && (
        <Banner
          tone="warning"
          title={t('shifts.edit.overlaps', { count: overlappingShifts.length })}
          message={t('shifts.edit.overlapMessage', {
            shift: formatShift(overlappingShifts[0]),
          })}
        />
      )}
    </>
  );
}
