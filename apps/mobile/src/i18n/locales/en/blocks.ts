export const blocks = {
  title: 'Blocked accounts',
  block: 'Block',
  blockUser: 'Block {{name}}',
  unblock: 'Unblock',
  blockedAt: 'Blocked on {{time}}',
  unnamedAccount: 'Account without a name',
  blockedToast: 'Blocked. You can undo this in Settings.',
  unblockedToast: 'The block has been removed.',
  confirmation: {
    title: 'Block {{name}}?',
    company:
      'This company will not find you, open your profile or files, or message you. You will not see its offers. We do not tell it.',
    candidate:
      'This person will not see your offers, apply or message you. You will not see their profile or files. We do not tell them.',
  },
  unblockConfirmation: {
    title: 'Unblock {{name}}?',
    message: 'You will be able to see and contact each other again.',
  },
  empty: {
    title: 'Nobody is blocked',
    companies: 'To hide from a company, such as your current employer, open its page and choose Block in the menu.',
    candidates: 'To block a person, open their profile or application and choose Block in the menu.',
  },
};
