import {
  type AssistantMessage,
  groupExchanges,
  isAnswerOutdated,
  type UserMessage,
} from './chat';

const ANSWERED_AT = '2027-01-05T10:00:00.000Z';

function createQuestion(id: string, createdAt: string): UserMessage {
  return {
    id,
    createdAt,
    role: 'user',
    text: 'versed dose',
    agencyId: 'agency',
    pinnedProtocolId: null,
    isMasked: false,
  };
}

const answer: AssistantMessage = {
  id: 'answer',
  createdAt: ANSWERED_AT,
  role: 'assistant',
  questionId: 'first',
  kind: 'generated',
  text: 'Midazolam 0.2 mg/kg',
  quote: null,
  citations: [
    {
      protocolId: 'seizures',
      protocolTitle: 'Seizures',
      protocolVersion: 2,
      sectionAnchor: 'treatment',
      sectionHeading: 'Treatment',
    },
  ],
};

describe('groupExchanges', () => {
  it('keeps a late answer with its own question', () => {
    const first = createQuestion('first', '2027-01-05T09:58:00.000Z');
    const second = createQuestion('second', '2027-01-05T09:59:00.000Z');

    expect(groupExchanges([second, answer, first])).toEqual([
      { question: first, answer },
      { question: second, answer: undefined },
    ]);
  });
});

describe('isAnswerOutdated', () => {
  const answeredAtMs = Date.parse(ANSWERED_AT);

  it.each([
    ['an older', 1, false],
    ['the same', 2, false],
    ['a newer', 3, true],
  ])('with %s version (%d) on the device is %s', (_name, version, expected) => {
    const protocols = [{ id: 'seizures', version }];

    expect(isAnswerOutdated(answer, protocols, answeredAtMs)).toBe(expected);
  });

  it('is true when a later sync removed the protocol', () => {
    expect(isAnswerOutdated(answer, [], answeredAtMs + 1)).toBe(true);
  });

  it('is false while the protocol has yet to arrive', () => {
    expect(isAnswerOutdated(answer, [], answeredAtMs - 1)).toBe(false);
  });
});
