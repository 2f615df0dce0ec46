import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createStyles, Field, Row, Touchable } from '../../components';
import { TOUCH_TARGET } from '../../constants/metrics';
import { JOB_COLORS } from '../../domain/pay/jobs';
import { JobDot } from './JobDot';
import type { JobValues } from './jobForm';

export function JobColorField() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController<JobValues, 'color'>({ name: 'color' });
  return (
    <Field label={t('shifts.settings.color')}>
      <Row gap="none" role="radiogroup" aria-label={t('shifts.settings.color')}>
        {JOB_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            accessibilityLabel={t(`shifts.settings.colors.${color}`)}
            aria-checked={color === field.value}
            onPress={() => field.onChange(color)}
            style={[styles.swatch, color === field.value && styles.selected]}>
            <JobDot color={color} size={32} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 2,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { borderColor: colors.text },
}));
