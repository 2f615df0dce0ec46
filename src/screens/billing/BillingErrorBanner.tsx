import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../components';
import { getErrorMessage } from '../../hooks/errorMessages';
import {
  BillingError,
  type BillingFailure,
} from '../../services/billing/billing';

const NEUTRAL_FAILURES: BillingFailure[] = [
  'cancelled',
  'pending',
  'nothingToRestore',
];

interface Props {
  error: unknown;
  onRetry?: () => void;
}

export function BillingErrorBanner({ error, onRetry }: Props) {
  const { t } = useTranslation();
  if (!(error instanceof BillingError)) {
    return <Banner tone="warning" title={getErrorMessage(error)} />;
  }
  const { failure } = error;
  return (
    <Banner
      tone={NEUTRAL_FAILURES.includes(failure) ? 'accent' : 'warning'}
      title={t(`billing.failures.${failure}.title`)}
      message={t(`billing.failures.${failure}.message`)}>
      {onRetry && failure !== 'unavailable' && (
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
    </Banner>
  );
}
