export const assistant = {
  title: 'Assistant',
  disclaimer: 'The protocol text and medical control govern.',
  offline: 'Assistant needs a connection. Protocols are available offline.',
  openProtocols: 'Open protocols',
  pending: 'Searching your protocols',
  empty: {
    title: 'Ask your protocols',
    message:
      'Type it the way you’d say it. Answers come only from your agency’s verified protocols.',
    pinnedTitle: 'Ask about {{title}}',
    pinnedMessage: 'This protocol is searched first.',
    noAgencyTitle: 'No protocols to ask',
    noAgencyMessage: 'The assistant answers from your agency’s protocols.',
  },
  suggestions: {
    seizure: 'Seizure dose with no IV',
    anaphylaxis: 'Epi for a child in anaphylaxis',
    chestPain: 'When can’t I give nitro?',
    hypoglycemia: 'BGL 42 and can’t swallow',
    stroke: 'Facial droop and slurred speech',
    burn: 'Fluids for a burn',
    treatment: 'What is the treatment?',
    doses: 'What are the doses?',
    contraindications: 'Any contraindications?',
  },
  input: {
    label: 'Question',
    placeholder: 'Ask a question',
    send: 'Send question',
    unpin: 'Unpin {{title}}',
    length: '{{length}} of {{max}}',
    tooLong: 'Too long: {{length}} of {{max}} characters.',
  },
  masking: {
    note: 'Won’t be sent',
    title: 'What will be sent',
    hint: 'Tap a word to hide it, or a label to restore it.',
  },
  question: {
    masked: 'Patient details hidden, {{age}}',
  },
  answer: {
    quoteLabel: 'Protocol text',
    generatedLabel: 'AI summary',
    citation: 'Source {{number}}: {{title}}, {{heading}}',
    missingMedications: 'This text doesn’t mention {{names}}.',
    notPediatric: 'This may be an adult dose',
    notPediatricMessage:
      'This text doesn’t mention children. Confirm the dose with medical control.',
    outdated: 'This protocol has changed',
    outdatedMessage: 'The old answer is hidden because it may be wrong now.',
    askAgain: 'Ask again',
  },
  failures: {
    offline: {
      title: 'Not sent',
      message: 'Assistant needs a connection. Protocols are available offline.',
    },
    timeout: {
      title: 'No answer in time',
      message: 'The signal may be weak. Protocols are available offline.',
    },
    dailyLimit: {
      title: 'Daily limit reached',
      message:
        'You’ve asked 100 questions in the last day. You can still search the protocols.',
    },
    locked: {
      title: 'Subscription needed',
      message: 'Subscribe to keep using the assistant.',
    },
    unexpected: {
      title: 'No answer',
      message: 'Something went wrong. Your question is saved.',
    },
  },
  viewPlans: 'View plans',
  clear: {
    action: 'Clear chat',
    title: 'Clear this chat?',
    message: 'All questions and answers are removed from this phone.',
    confirm: 'Clear',
  },
} as const;
