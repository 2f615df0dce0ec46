import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '../../components';
import { GUTTER, spacing } from '../../constants/metrics';
import type { Exchange, UserMessage } from '../../domain/assistant/chat';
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
  const lastQuestionId = exchanges[lastIndex]?.question.id;
  // The greatest height so far, so that the keyboard does not move the list.
  const [listHeight, setListHeight] = useState(0);

  // The last exchange fills the list, so no earlier answer shows under a new question.
  useEffect(() => {
    const frame = requestAnimationFrame(
      () => void listRef.current?.scrollToIndex({ index: lastIndex }),
    );
    return () => cancelAnimationFrame(frame);
  }, [lastIndex, lastQuestionId, listHeight]);

  return (
    <FlashList
      ref={listRef}
      data={exchanges}
      keyExtractor={({ question }) => question.id}
      extraData={listHeight}
      initialScrollIndex={lastIndex}
      onLayout={({ nativeEvent: { layout } }) =>
        setListHeight((height) => Math.max(height, layout.height))
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item: { question, answer }, index }) => (
        <Stack
          style={[
            styles.exchange,
            index === lastIndex && { minHeight: listHeight },
          ]}>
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
  content: { paddingHorizontal: GUTTER },
  exchange: { paddingVertical: spacing.md },
});
