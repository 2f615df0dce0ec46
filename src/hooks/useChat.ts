import { useMemo } from 'react';
import { useStore } from 'zustand';

import {
  type AssistantMessage,
  groupExchanges,
  isAnswerOutdated,
  listMessageIds,
  type UserMessage,
} from '../domain/assistant/chat';
import { getErrorCode, getErrorStatus } from '../services/api/errors';
import { askAssistant } from '../services/api/generated';
import {
  CHAT_MESSAGES,
  type QuestionFailure,
  type QuestionStatus,
  useChatStore,
} from '../store/chatMessages';
import { useServices, useSession } from '../store/contexts';
import { showSaveError } from './errorMessages';
import { useAccount } from './useAccount';
import { useRequiredCollection } from './useCollection';
import { useAreProtocolsLoaded, useRecords } from './useRecords';

const MAX_EXCHANGE_COUNT = 100;

export type QuestionFields = Pick<
  UserMessage,
  'text' | 'isMasked' | 'pinnedProtocolId'
>;

function classifyFailure(error: unknown): QuestionFailure {
  const code = getErrorCode(error);
  if (code === 'offline' || code === 'timeout') {
    return code;
  }
  if (code === 'subscription_required') {
    return 'locked';
  }
  return getErrorStatus(error) === 429 ? 'dailyLimit' : 'unexpected';
}

/** The chat about the current agency's protocols. A failed write shows a toast. */
export function useChat() {
  const { crypto } = useServices();
  const { client, storage } = useSession();
  const { agencyId } = useAccount();
  const { items, isLoaded, saveItem, deleteItems } =
    useRequiredCollection(CHAT_MESSAGES);
  const chatStore = useChatStore();
  const allExchanges = useMemo(() => groupExchanges(items), [items]);
  const exchanges = useMemo(
    () => allExchanges.filter(({ question }) => question.agencyId === agencyId),
    [allExchanges, agencyId],
  );

  const createMessageFields = () => ({
    id: crypto.createId(),
    createdAt: new Date().toISOString(),
  });

  function setStatus(questionId: string, status: QuestionStatus): void {
    chatStore.setState(({ statusByQuestionId }) => ({
      statusByQuestionId: { ...statusByQuestionId, [questionId]: status },
    }));
  }

  async function requestAnswer(question: UserMessage): Promise<void> {
    const { id: questionId, text, pinnedProtocolId } = question;
    setStatus(questionId, 'pending');
    try {
      const { data: answer } = await askAssistant({
        client,
        body: { question: text, pinnedProtocolId },
      });
      // The chat may have been cleared in the meantime.
      const { store } = storage.getCollection(CHAT_MESSAGES);
      if (store.getState().itemsById.has(questionId)) {
        const fields = createMessageFields();
        await saveItem(fields.id, {
          ...answer,
          ...fields,
          role: 'assistant',
          questionId,
        }).catch(showSaveError);
      }
    } catch (error) {
      setStatus(questionId, classifyFailure(error));
    }
  }

  function askQuestion(fields: QuestionFields): void {
    const question: UserMessage = {
      ...fields,
      ...createMessageFields(),
      role: 'user',
      agencyId,
    };
    const expiredIds = listMessageIds(
      allExchanges.slice(0, 1 - MAX_EXCHANGE_COUNT),
    );
    saveItem(question.id, question)
      .then(() => deleteItems(expiredIds))
      .catch(showSaveError);
    void requestAnswer(question);
  }

  return {
    exchanges,
    isLoaded,
    askQuestion,
    retryQuestion: (question: UserMessage) => void requestAnswer(question),
    clearChat: () =>
      deleteItems(listMessageIds(allExchanges)).catch(showSaveError),
  };
}

/** A question that the app was closed on has no status, and counts as failed. */
export function useQuestionStatus(questionId: string): QuestionStatus {
  return useStore(
    useChatStore(),
    (state) => state.statusByQuestionId[questionId] ?? 'unexpected',
  );
}

export function useQuestionDraft() {
  const chatStore = useChatStore();
  return {
    draft: useStore(chatStore, (state) => state.draft),
    setDraft: (draft: string) => chatStore.setState({ draft }),
  };
}

export function useIsAnswerOutdated(answer: AssistantMessage): boolean {
  const protocols = useRecords('protocol');
  const lastSyncedAtMs = useStore(
    useSession().checkpoint.state,
    (state) => state.lastSyncedAtMs,
  );
  return (
    useAreProtocolsLoaded() &&
    isAnswerOutdated(answer, protocols, lastSyncedAtMs)
  );
}
