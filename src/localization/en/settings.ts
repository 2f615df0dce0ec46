export const settings = {
  roles: { admin: 'Admin', provider: 'Provider' },
  groups: {
    agency: 'Agency',
    preferences: 'Preferences',
    subscription: 'Subscription',
    account: 'Account',
  },
  changeAgency: 'Change agency',
  weight: { label: 'Weight', kg: 'kg', lb: 'lb' },
  distance: { label: 'Distance', mi: 'mi', km: 'km' },
  theme: { label: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  version: 'Jumpbag {{version}}',
  signOut: {
    title: 'Sign out',
    question: 'Sign out?',
    message: 'You’ll need a connection to sign in again.',
    unsent_one:
      '{{count}} change hasn’t been sent yet. It stays on this phone only, until you sign in here again.',
    unsent_other:
      '{{count}} changes haven’t been sent yet. They stay on this phone only, until you sign in here again.',
  },
  deletion: {
    title: 'Delete account',
    question: 'Delete your account?',
    message:
      'Your shifts, certifications, attachments, drafts and chat are erased from the server and from your phones. This can’t be undone.\n\nIt does not cancel a subscription. Cancel that in your app store.',
    failed: 'Account not deleted',
  },
  sync: {
    title: 'Sync status',
    now: 'Sync now',
    failed: 'The last sync didn’t finish',
    protocols: 'Protocols',
    medications: 'Medications',
    hospitals: 'Hospitals',
    unsent: 'Unsent changes',
    rejected_one: '{{count}} change wasn’t accepted',
    rejected_other: '{{count}} changes weren’t accepted',
    rejectedMessage:
      'The server didn’t accept this change. It is still on this phone. Edit it to send it again, or discard the change.',
    reason: 'Reason: {{reason}}',
    discard: 'Discard change',
    discardQuestion: 'Discard this change?',
    discardMessage: 'The record goes back to the version on the server.',
    damaged_one: '{{count}} saved item couldn’t be read',
    damaged_other: '{{count}} saved items couldn’t be read',
    damagedMessage:
      'Anything the server has is downloaded again. Check your latest unsent changes and drafts.',
    types: {
      shift: 'Shift',
      job: 'Job',
      paySettings: 'Pay settings',
      certification: 'Certification',
      ceEntry: 'Course',
    },
  },
} as const;
