import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '../../components';
import { GUTTER, spacing } from '../../constants/metrics';
import type { Exchange, UserMessage } from '../../domain/assistant/chat';
import { useQuestionStatus } from '../../hooks/useChat';
import { AnswerBubble } from './AnswerBubble';
import { QuestionBubble } from './QuestionBubble';
import { UnansweredBubble } from './UnansweredBubble';

interface Props {
  exchanges: Exchange[];
  onRetry: (question: UserMessage) => void;
  onAskAgain: (question: UserMessage) => void;
}

export function ExchangeList({ exchanges, onRetry, onAskAgain }: Props) {
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const lastIndex = exchanges.length - 1;
  const lastQuestionId = exchanges[lastIndex]?.question.id ?? '';
  const lastAnswerId = exchanges[lastIndex]?.answer?.id;
  const lastStatus = useQuestionStatus(lastQuestionId);

  // A long answer is read from its start, so the list aligns the question with the top.
  useEffect(() => {
    const frame = requestAnimationFrame(
      () => void listRef.current?.scrollToIndex({ index: lastIndex }),
    );
    return () => cancelAnimationFrame(frame);
  }, [lastIndex, lastQuestionId, lastAnswerId, lastStatus]);

  return (
    <FlashList
      ref={listRef}
      data={exchanges}
      keyExtractor={({ question }) => question.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item: { question, answer } }) => (
        <Stack style={styles.exchange}>
          <QuestionBubble question={question} />
          {answer ? (
            <AnswerBubble
              answer={answer}
              onAskAgain={() => onAskAgain(question)}
            />
          ) : (
            <UnansweredBubble
              questionId={question.id}
              onRetry={() => onRetry(question)}
            />
          )}
        </Stack>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: spacing.lg },
  exchange: { paddingTop: spacing.lg },
});
