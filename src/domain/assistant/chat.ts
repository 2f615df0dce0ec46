export const MAX_QUESTION_LENGTH = 500;

export interface Citation {
  protocolId: string;
  sectionAnchor: string;
  protocolTitle: string;
  protocolVersion: number;
  sectionHeading: string;
}

export interface ProtocolQuote {
  source: Citation;
  bodyMd: string;
  missingMedications: string[];
  lacksPediatricGuidance: boolean;
}

interface MessageFields {
  id: string;
  text: string;
  createdAt: string;
}

/** `text` is the masked question. The identifiers are never stored. */
export interface UserMessage extends MessageFields {
  role: 'user';
  agencyId: string | null;
  pinnedProtocolId: string | null;
  isMasked: boolean;
}

export interface AssistantMessage extends MessageFields {
  role: 'assistant';
  questionId: string;
  kind: 'generated' | 'quote' | 'noMatch';
  citations: Citation[];
  quote: ProtocolQuote | null;
}

export type ChatMessage = UserMessage | AssistantMessage;

export interface Exchange {
  question: UserMessage;
  answer: AssistantMessage | undefined;
}

/** Pairs each question with its answer, the oldest first. */
export function groupExchanges(messages: readonly ChatMessage[]): Exchange[] {
  const answerByQuestionId = new Map(
    messages
      .filter((message) => message.role === 'assistant')
      .map((answer) => [answer.questionId, answer]),
  );
  return messages
    .filter((message) => message.role === 'user')
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
    .map((question) => ({
      question,
      answer: answerByQuestionId.get(question.id),
    }));
}

export function listMessageIds(exchanges: readonly Exchange[]): string[] {
  return exchanges.flatMap(({ question, answer }) =>
    answer ? [question.id, answer.id] : [question.id],
  );
}

/**
 * True when a protocol behind `answer` was revised or retired after it. A
 * protocol that the device lacks is retired only if a later sync omitted it.
 */
export function isAnswerOutdated(
  answer: AssistantMessage,
  protocols: readonly { id: string; version: number }[],
  lastSyncedAtMs: number | null,
): boolean {
  const sources = answer.quote ? [answer.quote.source] : answer.citations;
  return sources.some(({ protocolId, protocolVersion }) => {
    const protocol = protocols.find(({ id }) => id === protocolId);
    return protocol
      ? protocol.version > protocolVersion
      : (lastSyncedAtMs ?? 0) > Date.parse(answer.createdAt);
  });
}
