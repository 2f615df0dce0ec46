export const billing = {
  title: 'Subscription',
  headline: {
    expired: 'Your trial or subscription has ended',
    trial_one: '{{count}} day left in your trial',
    trial_other: '{{count}} days left in your trial',
    grace_one: 'Renewal not confirmed: {{count}} day left',
    grace_other: 'Renewal not confirmed: {{count}} days left',
    active: 'You’re subscribed',
  },
  detail: {
    expired: 'Shifts, pay and certifications stay open.',
    trial: 'Subscribe to keep full access.',
    grace: 'Connect to the internet so that we can confirm it.',
    active: 'Paid through {{date}}.',
  },
  features: {
    protocols: 'Offline protocols, cited answers',
    dosing: 'Exact doses from your formulary',
    hospitals: 'The nearest capable hospital',
    narratives: 'Narratives from your call notes',
  },
  plans: 'Plans',
  monthly: { title: 'Monthly', price: '{{price}} a month' },
  yearly: { title: 'Yearly', price: '{{price}} a year' },
  purchase: 'Purchase',
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  activated: 'Subscription active',
  terms:
    'Your store account is charged when you confirm. The subscription renews at the same price each month or year unless you cancel in the store at least 24 hours before the period ends.',
  termsOfUse: 'Terms of use',
  privacyPolicy: 'Privacy policy',
  failures: {
    cancelled: { title: 'Purchase cancelled', message: 'You weren’t charged.' },
    pending: {
      title: 'Waiting for approval',
      message: 'Everything unlocks once the store approves the payment.',
    },
    refused: {
      title: 'The store refused the request',
      message: 'Check your store account and payment method, then try again.',
    },
    timeout: {
      title: 'The store didn’t answer',
      message: 'Try again. If you were charged, use Restore purchases.',
    },
    unavailable: {
      title: 'Purchases are unavailable',
      message: 'This copy of Jumpbag can’t buy from an app store.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This store account has no active Jumpbag subscription.',
    },
    otherAccount: {
      title: 'Bought for another account',
      message: 'Sign in with the Jumpbag account that made this purchase.',
    },
    unconfirmed: {
      title: 'We couldn’t confirm the purchase yet',
      message:
        'You won’t be charged twice. Use Restore purchases when you have signal.',
    },
  },
} as const;
