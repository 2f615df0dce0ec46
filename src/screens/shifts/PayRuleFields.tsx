import dayjs from 'dayjs';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Chip,
  Field,
  FormTextField,
  SegmentedControl,
  Text,
} from '../../components';
import { addDays } from '../../domain/calendarDate';
import { getFireThresholdHours } from '../../domain/pay/jobs';
import { useToday } from '../../hooks/useToday';
import { ChipGroup } from '../shared/ChipGroup';
import { DateFields } from '../shared/DateFields';
import { FieldRow } from '../shared/FieldRow';
import { readNumber } from '../shared/numberField';
import { useFormValues } from '../shared/useFormValues';
import { getCurrentPeriodStart, type JobValues } from './jobForm';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const MARK_DIRTY = { shouldDirty: true };

export function PayPeriodFields() {
  const { t } = useTranslation();
  const today = useToday();
  const form = useFormContext<JobValues>();
  const values = useFormValues(form);
  const weekStart = getCurrentPeriodStart(
    { ...values, payPeriodWeeks: 1 },
    today,
  );
  return (
    <Card gap="lg">
      <Text variant="overline" tone="secondary" role="heading">
        {t('shifts.settings.payPeriod')}
      </Text>
      <SegmentedControl
        accessibilityLabel={t('shifts.settings.payPeriod')}
        options={[
          { value: 1, label: t('shifts.settings.weekly') },
          { value: 2, label: t('shifts.settings.biweekly') },
        ]}
        value={values.payPeriodWeeks}
        onChange={(weeks) => form.setValue('payPeriodWeeks', weeks, MARK_DIRTY)}
      />
      <Field label={t('shifts.settings.startDay')}>
        <ChipGroup>
          {WEEKDAYS.map((weekday) => (
            <Chip
              key={weekday}
              label={dayjs().day(weekday).format('ddd')}
              accessibilityLabel={dayjs().day(weekday).format('dddd')}
              isSelected={weekday === values.periodStartDay}
              onPress={() =>
                form.setValue('periodStartDay', weekday, MARK_DIRTY)
              }
            />
          ))}
        </ChipGroup>
      </Field>
      {values.payPeriodWeeks === 2 && (
        <Field label={t('shifts.settings.currentStart')}>
          <SegmentedControl
            accessibilityLabel={t('shifts.settings.currentStart')}
            options={[addDays(weekStart, -7), weekStart].map((date) => ({
              value: date,
              label: dayjs(date).format('ddd, MMM D'),
            }))}
            value={getCurrentPeriodStart(values, today)}
            onChange={(date) =>
              form.setValue('payPeriodAnchor', date, MARK_DIRTY)
            }
          />
        </Field>
      )}
    </Card>
  );
}

export function OvertimeFields() {
  const { t } = useTranslation();
  const form = useFormContext<JobValues>();
  const values = useFormValues(form);
  const periodDays = readNumber(values.otPeriodDays);
  const isExtendedPeriod = periodDays > 7 && periodDays <= 28;
  const fireHours = getFireThresholdHours(periodDays);
  return (
    <Card gap="lg">
      <Text variant="overline" tone="secondary" role="heading">
        {t('shifts.settings.overtime')}
      </Text>
      <FieldRow>
        <FormTextField
          form={form}
          name="otThresholdHours"
          nextName="otMultiplier"
          label={t('shifts.settings.threshold')}
          suffix="h"
          keyboardType="decimal-pad"
        />
        <FormTextField
          form={form}
          name="otMultiplier"
          nextName="otPeriodDays"
          label={t('shifts.settings.multiplier')}
          suffix="×"
          keyboardType="decimal-pad"
        />
      </FieldRow>
      <FormTextField
        form={form}
        name="otPeriodDays"
        label={t('shifts.settings.otPeriod')}
        suffix={t('shifts.settings.otPeriodUnit')}
        hint={t('shifts.settings.otPeriodHint')}
        keyboardType="number-pad"
      />
      {isExtendedPeriod &&
        readNumber(values.otThresholdHours) !== fireHours && (
          <Button
            variant="tinted"
            isCompact
            label={t('shifts.settings.fireThreshold', { hours: fireHours })}
            onPress={() =>
              form.setValue('otThresholdHours', String(fireHours), {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        )}
      {periodDays > 7 && (
        <DateFields
          fields={[
            {
              name: 'otPeriodAnchor',
              label: t('shifts.settings.otPeriodAnchor'),
            },
          ]}
        />
      )}
    </Card>
  );
}
