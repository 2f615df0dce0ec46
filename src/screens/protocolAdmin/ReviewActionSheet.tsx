import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../components';
import type { ProtocolDetail } from '../../services/api/generated';
import type { ReviewAction } from './useReviewActions';

interface Props {
  protocol: ProtocolDetail;
  onOpenHistory: () => void;
  onAction: (action: ReviewAction) => void;
  onClose: () => void;
}

export function ReviewActionSheet({
  protocol,
  onOpenHistory,
  onAction,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const closeBefore = (callback: () => void) => () => {
    onClose();
    callback();
  };
  return (
    <Sheet title={t('protocols.review.more')} onClose={onClose}>
      {protocol.version > 0 && (
        <Button
          variant="secondary"
          icon={Clock}
          label={t('protocols.review.history')}
          onPress={closeBefore(onOpenHistory)}
        />
      )}
      {(protocol.status === 'draft' || protocol.pendingEdit) && (
        <Button
          variant="destructive"
          icon={Trash}
          label={t('protocols.review.discard')}
          onPress={closeBefore(() => onAction('discard'))}
        />
      )}
      {protocol.status === 'verified' && (
        <Button
          variant="destructive"
          icon={Archive}
          label={t('protocols.review.retire')}
          onPress={closeBefore(() => onAction('retire'))}
        />
      )}
    </Sheet>
  );
}
