import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Header,
  Row,
  Screen,
  ScrollBody,
  SwitchRow,
  Text,
} from '../../../components';
import { spacing } from '../../../constants/metrics';
import { formatConcentration } from '../../../domain/dosing/formatDose';
import { useMedicationActions } from '../../../hooks/useFormularyAdmin';
import type { MedicationDetail } from '../../../services/api/generated';
import { AdminOfflineBanner } from '../../shared/AdminOfflineBanner';
import { getDisplayStatus, STATUS_TONES } from '../status';
import { MedicationComparison } from './MedicationComparison';
import { useReviewAction } from './useReviewAction';

interface Props {
  detail: MedicationDetail;
  onStale: () => void;
}

function renderLines(lines: string[]) {
  return lines.map((line) => <Text key={line}>{line}</Text>);
}

export function MedicationReview({ detail, onStale }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { verifyDraft, retireMedication, discardDraft } =
    useMedicationActions();
  const getButtonProps = useReviewAction(detail, onStale);
  const [isTenfoldConfirmed, setIsTenfoldConfirmed] = useState(false);
  const { latest, verified, gaps, tenfoldChanges } = detail;
  const status = getDisplayStatus(detail);
  const hasTenfoldChange = tenfoldChanges.length > 0;

  const footer = (
    <Row gap="sm">
      <Button
        variant="secondary"
        label={t('common.edit')}
        onPress={() => navigation.navigate('MedicationEditor', { detail })}
        style={{ flex: 1 }}
      />
      {status !== 'verified' && (
        <Button
          {...getButtonProps('verify', () =>
            verifyDraft(detail, isTenfoldConfirmed),
          )}
          isDisabled={hasTenfoldChange && !isTenfoldConfirmed}
          style={{ flex: 2 }}
        />
      )}
    </Row>
  );

  return (
    <Screen
      header={
        <Header
          title={latest.name}
          subtitle={formatConcentration(latest) ?? undefined}
        />
      }
      footer={footer}>
      <ScrollBody contentContainerStyle={{ gap: spacing.sm }}>
        <AdminOfflineBanner />
        {hasTenfoldChange && (
          <Banner tone="error" title={t('formulary.review.tenfoldTitle')}>
            {renderLines(tenfoldChanges)}
            <SwitchRow
              label={t('formulary.review.tenfoldConfirm')}
              value={isTenfoldConfirmed}
              onChange={setIsTenfoldConfirmed}
            />
          </Banner>
        )}
        {gaps.length > 0 && (
          <Banner tone="warning" title={t('formulary.review.gapsTitle')}>
            {renderLines(gaps)}
          </Banner>
        )}
        <Banner
          tone={detail.hasDraft ? 'accent' : STATUS_TONES[status]}
          {...t(`formulary.review.notice.${status}`, { returnObjects: true })}
        />
        <MedicationComparison
          medication={latest}
          baseline={verified ?? latest}
        />
        {detail.hasDraft && (
          <Button
            variant="destructive"
            {...getButtonProps('discard', () => discardDraft(detail))}
          />
        )}
        {detail.status === 'verified' && (
          <Button
            variant="destructive"
            {...getButtonProps('retire', () => retireMedication(detail))}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
