import { getSectionMarkdown } from '../../src/domain/protocols/sections';
import type {
  Answer,
  ProtocolRecord,
  QuestionRequest,
} from '../../src/services/api/generated';
import type { Database } from './database';
import { HttpError, type Router } from './router';

const NO_MATCH_ANSWER: Answer = {
  kind: 'noMatch',
  text: 'No matching protocol found; consult medical control.',
  citations: [],
  quote: null,
};

/** Quotes the protocol's last section. */
export function createQuoteAnswer(protocol: ProtocolRecord): Answer {
  const section = protocol.sections.at(-1);
  if (!section) {
    return NO_MATCH_ANSWER;
  }
  const source = {
    protocolId: protocol.id,
    protocolTitle: protocol.title,
    protocolVersion: protocol.version,
    sectionAnchor: section.anchor,
    sectionHeading: section.heading,
  };
  const bodyMd = getSectionMarkdown(protocol, section).replace(/^#.*\s+/, '');
  return {
    kind: 'quote',
    text: `Protocol text: ${protocol.title}, ${section.heading}\n\n${bodyMd}`,
    citations: [source],
    quote: {
      source,
      bodyMd,
      missingMedications: [],
      lacksPediatricGuidance: false,
    },
  };
}

/** Answers from the pinned protocol, or from one whose title is in the question. */
export function addAssistantRoutes(router: Router, database: Database): void {
  router.route('POST /assistant', (request): Answer => {
    const { agencyId } = database.authenticate(request);
    const { question, pinnedProtocolId } = request.body as QuestionRequest;
    if (!question.trim() || question.length > 500) {
      throw new HttpError(422, 'invalid_input');
    }
    const protocols = [...database.changes.values()].flatMap(
      ({ scopeId, change }) =>
        scopeId === agencyId && change.type === 'protocol' && change.record
          ? [change.record]
          : [],
    );
    const protocol =
      protocols.find(({ id }) => id === pinnedProtocolId) ??
      protocols.find(({ title }) =>
        question.toLowerCase().includes(title.toLowerCase()),
      );
    return protocol ? createQuoteAnswer(protocol) : NO_MATCH_ANSWER;
  });
}
