import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Button, Stack } from '../../components';
import { useQuestionStatus } from '../../hooks/useChat';
import { Notice } from './Notice';
import { OpenProtocolsButton } from './OpenProtocolsButton';
import { PendingDots } from './PendingDots';
import { ReplyBubble } from './ReplyBubble';

const FAILURE_ICONS = {
  offline: WifiOff,
  timeout: Clock,
  dailyLimit: Gauge,
  locked: Lock,
  unexpected: CircleAlert,
};

interface Props {
  questionId: string;
  onRetry: () => void;
}

export function UnansweredBubble({ questionId, onRetry }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useQuestionStatus(questionId);
  if (status === 'pending') {
    return (
      <ReplyBubble isNarrow>
        <PendingDots />
      </ReplyBubble>
    );
  }
  return (
    <ReplyBubble>
      <Notice
        icon={FAILURE_ICONS[status]}
        title={t(`assistant.failures.${status}.title`)}
        message={t(`assistant.failures.${status}.message`)}
      />
      <Stack gap="sm">
        {status !== 'dailyLimit' && (
          <Button
            variant="tinted"
            isCompact
            label={t('common.retry')}
            onPress={onRetry}
          />
        )}
        {status === 'locked' ? (
          <Button
            isCompact
            label={t('assistant.viewPlans')}
            onPress={() => navigation.navigate('Paywall')}
          />
        ) : (
          <OpenProtocolsButton />
        )}
      </Stack>
    </ReplyBubble>
  );
}
