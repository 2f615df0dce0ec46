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
  agency: 'Agency',
  details: {
    label: 'Agency details',
    description: 'Name and medical control number',
    phone: 'Medical control number',
    phoneHint: 'One tap from Home, Dosing and the Assistant.',
    phoneError: 'Enter a phone number, like 541-555-0100.',
    saved: 'Agency details saved',
  },
  members: {
    label: 'Members',
    description: 'Join code, providers and admins',
    count_one: '{{count}} member',
    count_other: '{{count}} members',
    search: 'Search members',
    makeAdmin: 'Make admin',
    makeProvider: 'Remove admin role',
    roleQuestion: 'Change the role of {{email}}?',
    adminMessage:
      'Admins can change and verify protocols, doses and hospitals for everyone.',
    providerMessage: 'This account will lose the admin console.',
    changeRole: 'Change role',
    remove: 'Remove from agency',
    removeQuestion: 'Remove {{email}}?',
    removeMessage:
      'Your protocols leave their phone at its next sync. To keep them out, require the join code and replace it.',
    removeConfirm: 'Remove',
  },
  joinCode: {
    title: 'Join code',
    share: 'Share',
    shareMessage:
      'Join {{name}} in Jumpbag: choose “Enter a join code” and type {{code}}',
    rotate: 'Replace',
    rotateQuestion: 'Replace the join code?',
    rotateMessage: 'The old code stops working. Current members stay.',
    require: 'Require the code',
    requireDescription: 'Otherwise anyone can join from the agency list.',
    unlisted:
      'Your agency isn’t in the public list, so the code is the only way to join.',
  },
} as const;
