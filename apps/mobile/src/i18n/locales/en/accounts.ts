export const accounts = {
  settings: 'Settings',
  language: 'Language',
  account: 'Account',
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
