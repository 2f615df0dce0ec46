export const agencyAdmin = {
  title: 'Admin console',
  offline: {
    title: 'You’re offline',
    message: 'Admin changes need a connection.',
  },
  content: 'Clinical content',
  protocols: { label: 'Protocols', description: 'Write, review and verify' },
  manuals: {
    label: 'Import a PDF manual',
    description: 'Split it into draft protocols',
  },
  formulary: { label: 'Formulary', description: 'Medications and dose rules' },
  hospitals: { label: 'Hospitals', description: 'Capabilities and diversion' },
} as const;
