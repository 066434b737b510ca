export const accounts = {
  settings: 'Settings',
  language: 'Language',
  account: 'Account',
  privacy: 'Privacy',
  analytics: {
    title: 'Share usage statistics',
    description:
      'Lets us count offers, applications and decisions, with your account ID and without your name or texts.',
  },
  export: {
    title: 'Download my data',
    description: 'A ZIP file with your data and files',
  },
  legal: {
    title: 'About Fach',
    terms: 'Terms',
    privacy: 'Privacy notice',
    imprint: 'Imprint',
    acceptance: 'By creating an account, you accept the terms. The privacy notice says how we use your data.',
  },
  deletion: {
    title: 'Delete account',
    question: 'Delete your account for good?',
    confirm: 'Delete for good',
    effects: {
      tradesperson:
        'Your profile, documents, CVs, messages, alerts and saved offers will be deleted, and your open applications withdrawn. This cannot be undone.',
      company:
        'Your company profile, logo, messages, notes and saved candidates will be deleted, and your offers closed. This cannot be undone.',
      newAccount: 'Your email address will be deleted. You can register again at any time.',
    },
    done: 'Your account has been deleted.',
  },
  update: {
    title: 'Time to update Fach',
    message:
      'This version no longer works. Install the new one from the app store. Your account and data stay as they are.',
    openStore: 'Update now',
  },
  crash: {
    title: 'This screen could not be shown',
    message: 'The fault is on our side. Everything that you have saved is safe.',
  },
  role: {
    title: 'How will you use Fach?',
    introduction: 'You choose once for this email address.',
    tradesperson: {
      title: 'Tradesperson',
      description: 'I am looking for a job or a contract.',
    },
    company: {
      title: 'Company',
      description: 'We publish offers and hire.',
    },
    acceptDisclaimer: 'I understand and accept this',
  },
};
