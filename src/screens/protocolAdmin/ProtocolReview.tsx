import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  Header,
  IconButton,
  Row,
  Screen,
  ScrollBody,
} from '../../components';
import { VerificationCard } from '../../components/protocols/VerificationCard';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ProtocolDetail } from '../../services/api/generated';
import { AdminOfflineBanner } from '../shared/AdminOfflineBanner';
import { OriginalPagesButton } from '../shared/OriginalPagesButton';
import { ProtocolComparison } from './ProtocolComparison';
import { ReviewActionSheet } from './ReviewActionSheet';
import { useReviewActions } from './useReviewActions';

function StatusBanner({ protocol }: { protocol: ProtocolDetail }) {
  const { t } = useTranslation();
  const { status, version, pendingEdit } = protocol;
  if (status === 'verified' && !pendingEdit)
    return <VerificationCard protocol={protocol} />;
  const state = status === 'verified' ? 'edited' : status;
  return (
    <Banner
      tone={state === 'retired' ? 'secondary' : 'warning'}
      title={t(`protocols.admin.status.${state}`)}
      message={t(`protocols.review.state.${state}`, { version })}
    />
  );
}

interface Props {
  protocol: ProtocolDetail;
  refetch: () => Promise<unknown>;
}

export function ProtocolReview({ protocol, refetch }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { runAction, isBusy } = useReviewActions(protocol, refetch);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id: protocolId, status, pendingEdit } = protocol;
  const content = pendingEdit ?? protocol;

  return (
    <Screen
      header={
        <Header
          title={content.title}
          subtitle={content.category}
          actions={
            <IconButton
              icon={Ellipsis}
              accessibilityLabel={t('protocols.review.more')}
              isDisabled={!isOnline || isBusy}
              onPress={() => setIsSheetOpen(true)}
            />
          }
        />
      }
      footer={
        <Row gap="sm">
          <Button
            variant="secondary"
            icon={Pencil}
            label={t('common.edit')}
            isDisabled={!isOnline || isBusy}
            onPress={() =>
              navigation.navigate('ProtocolEditor', { protocolId })
            }
            style={styles.action}
          />
          {(status !== 'verified' || pendingEdit) && (
            <Button
              icon={ShieldCheck}
              label={t(
                status === 'retired'
                  ? 'protocols.review.restore'
                  : 'protocols.review.verify',
              )}
              isBusy={isBusy}
              isDisabled={!isOnline}
              onPress={() => void runAction('verify')}
              style={styles.action}
            />
          )}
        </Row>
      }>
      {/* A new revision is reviewed from the top, starting with its changes. */}
      <ScrollBody key={protocol.revision}>
        <AdminOfflineBanner />
        <StatusBanner protocol={protocol} />
        <OriginalPagesButton protocol={content} />
        <ProtocolComparison
          before={pendingEdit ? protocol : undefined}
          after={content}
        />
      </ScrollBody>
      {isSheetOpen && (
        <ReviewActionSheet
          protocol={protocol}
          onOpenHistory={() =>
            navigation.navigate('ProtocolHistory', { protocolId })
          }
          onAction={(action) => void runAction(action)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
