import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChoiceCard,
  LoadingState,
  Stack,
  Text,
} from '../../components';
import { usePaywall } from '../../hooks/useBilling';
import { BillingErrorBanner } from './BillingErrorBanner';
import { LegalLinks } from './LegalLinks';

export function PlanPicker() {
  const { t } = useTranslation();
  const { products, checkout } = usePaywall();
  const [chosenId, setChosenId] = useState<string>();
  const productId = chosenId ?? products.data?.[0]?.id;
  const isRestoring = checkout.isPending && checkout.variables === 'restore';
  const isPurchasing = checkout.isPending && !isRestoring;
  return (
    <Stack gap="sm">
      {products.isPending && <LoadingState />}
      {products.error && (
        <BillingErrorBanner
          error={products.error}
          onRetry={() => void products.refetch()}
        />
      )}
      <Stack gap="sm" role="radiogroup" aria-label={t('billing.plans')}>
        {products.data?.map(({ id, period, price }) => (
          <ChoiceCard
            key={id}
            title={t(`billing.${period}.title`)}
            description={t(`billing.${period}.price`, { price })}
            isSelected={id === productId}
            onSelect={() => setChosenId(id)}
          />
        ))}
      </Stack>
      {checkout.error && <BillingErrorBanner error={checkout.error} />}
      {productId !== undefined && (
        <Button
          label={t('billing.purchase')}
          isBusy={isPurchasing}
          isDisabled={isRestoring}
          onPress={() => checkout.mutate({ productId })}
        />
      )}
      <Button
        variant="link"
        label={t('billing.restore')}
        isBusy={isRestoring}
        isDisabled={isPurchasing}
        onPress={() => checkout.mutate('restore')}
      />
      <Text variant="caption" tone="secondary" isCentered>
        {t('billing.terms')}
      </Text>
      <LegalLinks />
    </Stack>
  );
}
