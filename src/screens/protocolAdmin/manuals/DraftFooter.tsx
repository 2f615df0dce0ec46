import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ManualDraft } from '../../../services/api/generated';

interface Props {
  draft: ManualDraft;
  isLastPage: boolean;
  isBusy: boolean;
  onNextPage: () => void;
  onVerify: () => void;
}

/** Verify appears only on the last page, so that the way to it leads through the others. */
export function DraftFooter({
  draft,
  isLastPage,
  isBusy,
  onNextPage,
  onVerify,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const params = { protocolId: draft.id };
  if (draft.status !== 'draft') {
    return (
      <Button
        label={t('manuals.draft.open')}
        onPress={() => navigation.navigate('AdminProtocol', params)}
      />
    );
  }
  const primaryAction = isLastPage
    ? {
        icon: ShieldCheck,
        label: t('protocols.review.verify'),
        isDisabled: !isOnline,
        onPress: onVerify,
      }
    : { label: t('manuals.draft.nextPage'), onPress: onNextPage };
  return (
    <Row gap="sm">
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('common.edit')}
        isDisabled={!isOnline || isBusy}
        onPress={() => navigation.navigate('ProtocolEditor', params)}
      />
      <Button {...primaryAction} isBusy={isBusy} style={styles.primary} />
    </Row>
  );
}

const styles = StyleSheet.create({ primary: { flex: 1 } });
