export const settings = {
  signOut: {
    title: 'Sign out',
    question: 'Sign out?',
    message: 'You’ll need a connection to sign in again.',
    unsent_one:
      '{{count}} change hasn’t been sent yet. It stays on this phone only, until you sign in here again.',
    unsent_other:
      '{{count}} changes haven’t been sent yet. They stay on this phone only, until you sign in here again.',
  },
} as const;
