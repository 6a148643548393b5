export const auth = {
  createAccount: 'Create an account',
  email: 'Email',
  existingAccount: 'I already have an account',
  fullName: 'Full name',
  organizationCode: 'Organization code',
  organizationCodeHint: 'Your admin gives you this code.',
  password: 'Password',
  passwordHint: 'At least {{minimum}} characters.',
  register: 'Register',
  registrationHint: 'Your organization’s admin approves it before you can start.',
  server: {
    hint: 'Your admin gives you this address.',
    insecure: 'This address is not encrypted. Use one that starts with https://.',
    invalid: 'Enter an address such as kerteriz.example.org.',
    label: 'Server address',
  },
  sessionExpired: 'Your session has ended. Sign in again; anything unsent is still on this device.',
  signIn: 'Sign in',
  signOut: {
    action: 'Sign out',
    discard: 'Discard and sign out',
    lostFixes_one: '{{count}} unsent position will be lost.',
    lostFixes_other: '{{count}} unsent positions will be lost.',
    lostItems_one: '{{count}} unsent item will be lost.',
    lostItems_other: '{{count}} unsent items will be lost.',
    message:
      'This device will receive no assignments and share no position until you sign in again.',
    moreItems: 'and {{itemCount}} more',
    title: 'Sign out?',
  },
  waiting: {
    offline: 'You are offline. Your status updates when the connection returns.',
    pending: {
      message: 'Your request was sent. The app opens as soon as an admin approves it.',
      title: 'Waiting for approval',
    },
    refresh: 'Refresh',
    rejected: {
      message: 'If you think this is a mistake, contact your admin.',
      title: 'Your request was rejected',
    },
    suspended: {
      message:
        'You receive no assignments, and your position is not shared. An admin can reinstate you.',
      title: 'Your account is suspended',
    },
    unchanged: 'Checked just now. No change yet.',
    unknown: {
      message: 'The app opens once the server confirms your account.',
      title: 'Checking your account',
    },
    unsent_one: '{{count}} unsent item is kept on this device.',
    unsent_other: '{{count}} unsent items are kept on this device.',
  },
};
