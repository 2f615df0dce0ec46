import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Divider, Row, Stack, Text } from '../../components';
import type { AssistantMessage } from '../../domain/assistant/chat';
import { useIsAnswerOutdated } from '../../hooks/useChat';
import { MedicalControlButton } from '../shared/MedicalControlButton';
import { CitationRow } from './CitationRow';
import { Notice } from './Notice';
import { QuotedPassage } from './QuotedPassage';
import { ReplyBubble } from './ReplyBubble';

interface Props {
  answer: AssistantMessage;
  onAskAgain: () => void;
}

export function AnswerBubble({ answer, onAskAgain }: Props) {
  const { t } = useTranslation();
  const isOutdated = useIsAnswerOutdated(answer);
  if (isOutdated) {
    return (
      <ReplyBubble>
        <Notice
          icon={RotateCcwClock}
          title={t('assistant.answer.outdated')}
          message={t('assistant.answer.outdatedMessage')}
        />
        <Button
          variant="tinted"
          isCompact
          label={t('assistant.answer.askAgain')}
          onPress={onAskAgain}
        />
      </ReplyBubble>
    );
  }
  return (
    <ReplyBubble>
      {answer.kind === 'generated' && (
        <Row>
          <Badge icon={Sparkles} label={t('assistant.answer.generatedLabel')} />
        </Row>
      )}
      {answer.quote ? (
        <QuotedPassage quote={answer.quote} />
      ) : (
        <Text variant="reading" selectable>
          {answer.text}
        </Text>
      )}
      {answer.kind === 'noMatch' && <MedicalControlButton />}
      <Divider />
      {answer.citations.length > 0 && (
        <Stack gap="sm">
          {answer.citations.map((citation, index) => (
            <CitationRow
              key={`${citation.protocolId}#${citation.sectionAnchor}`}
              citation={citation}
              number={index + 1}
            />
          ))}
        </Stack>
      )}
      <Text variant="caption" tone="secondary">
        {t('assistant.disclaimer')}
      </Text>
    </ReplyBubble>
  );
}
