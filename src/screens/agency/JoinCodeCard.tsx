import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Row,
  SwitchRow,
  Text,
  useConfirm,
} from '../../components';
import { showSaveError } from '../../hooks/errorMessages';
import { useAgencyActions } from '../../hooks/useAgencyAdmin';
import type { AgencyDetail } from '../../services/api/generated';
import { useServices } from '../../store/contexts';

export function JoinCodeCard({ agency }: { agency: AgencyDetail }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { links } = useServices();
  const { rotateJoinCode, updateAgency, isPending } = useAgencyActions();
  const code = `${agency.joinCode.slice(0, 4)}-${agency.joinCode.slice(4)}`;

  async function confirmRotation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('agencyAdmin.joinCode.rotateQuestion'),
      message: t('agencyAdmin.joinCode.rotateMessage'),
      confirmLabel: t('agencyAdmin.joinCode.rotate'),
    });
    if (isConfirmed) {
      await rotateJoinCode().catch(showSaveError);
    }
  }

  return (
    <Card>
      <Text variant="overline" tone="secondary">
        {t('agencyAdmin.joinCode.title')}
      </Text>
      <Text
        variant="display"
        tone="accent"
        selectable
        isCentered
        style={styles.code}>
        {code}
      </Text>
      <Row gap="sm">
        <Button
          isCompact
          icon={Share2}
          label={t('agencyAdmin.joinCode.share')}
          style={styles.button}
          onPress={() =>
            void links.shareMessage(
              t('agencyAdmin.joinCode.shareMessage', {
                name: agency.name,
                code,
              }),
            )
          }
        />
        <Button
          isCompact
          variant="secondary"
          icon={RefreshCw}
          label={t('agencyAdmin.joinCode.rotate')}
          style={styles.button}
          isDisabled={isPending}
          onPress={confirmRotation}
        />
      </Row>
      {agency.isListed ? (
        <SwitchRow
          label={t('agencyAdmin.joinCode.require')}
          description={t('agencyAdmin.joinCode.requireDescription')}
          value={agency.requiresJoinCode}
          isDisabled={isPending}
          onChange={(requiresJoinCode) =>
            void updateAgency({ requiresJoinCode }).catch(showSaveError)
          }
        />
      ) : (
        <Text variant="caption" tone="secondary">
          {t('agencyAdmin.joinCode.unlisted')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3 },
  button: { flex: 1 },
});
