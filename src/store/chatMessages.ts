import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import type { ChatMessage } from '../domain/assistant/chat';
import type { CollectionDefinition } from '../services/storage/collection';
import { defineSessionState } from './sessionState';

const messageFields = {
  id: v.string(),
  text: v.string(),
  createdAt: v.string(),
};

const citationSchema = v.object({
  protocolId: v.string(),
  sectionAnchor: v.string(),
  protocolTitle: v.string(),
  protocolVersion: v.number(),
  sectionHeading: v.string(),
});

export const CHAT_MESSAGES: CollectionDefinition<ChatMessage> = {
  name: 'chatMessage',
  isEncrypted: true,
  schema: v.variant('role', [
    v.object({
      ...messageFields,
      role: v.literal('user'),
      agencyId: v.nullable(v.string()),
      pinnedProtocolId: v.nullable(v.string()),
      isMasked: v.boolean(),
    }),
    v.object({
      ...messageFields,
      role: v.literal('assistant'),
      questionId: v.string(),
      kind: v.picklist(['generated', 'quote', 'noMatch']),
      citations: v.array(citationSchema),
      quote: v.nullable(
        v.object({
          source: citationSchema,
          bodyMd: v.string(),
          missingMedications: v.array(v.string()),
          lacksPediatricGuidance: v.boolean(),
        }),
      ),
    }),
  ]),
};

export type QuestionFailure =
  'offline' | 'timeout' | 'dailyLimit' | 'locked' | 'unexpected';

export type QuestionStatus = 'pending' | QuestionFailure;

interface ChatState {
  draft: string;
  statusByQuestionId: Record<string, QuestionStatus>;
}

/** Outlives the screen, so leaving it loses neither typed text nor a pending answer. */
export const useChatStore = defineSessionState(() =>
  createStore<ChatState>(() => ({ draft: '', statusByQuestionId: {} })),
);
