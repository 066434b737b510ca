export const applications = {
  apply: 'Aplikuj',
  applied: 'Wysłano',
  viewStatus: 'Zobacz status',
  viewOffer: 'Zobacz ofertę',
  yourApplication: 'Twoja aplikacja',
  send: 'Wyślij aplikację',
  sentToast: 'Aplikacja została wysłana.',
  coverNote: 'Wiadomość do firmy',
  coverNoteHint: 'Wystarczy kilka słów. Do {{limit}} znaków.',
  sharingNotice: 'Firma zobaczy Twój profil, telefon, adres e-mail, CV i dokumenty.',
  offerClosed: 'Oferta zamknięta',
  timeline: 'Przebieg',
  decision: 'Decyzja firmy',
  decisionPending: 'Jeszcze nie zapadła',
  applicants: 'Kandydaci',
  profileUnavailable: 'Profil nie jest już dostępny',
  noApplicants: {
    title: 'Jeszcze nikt nie aplikuje',
    message: 'Tutaj zobaczysz osoby, które odpowiedzą na tę ofertę.',
  },
  empty: {
    title: 'Nie masz jeszcze aplikacji',
    message: 'Aplikuj na ofertę i śledź tutaj jej status.',
    action: 'Przeglądaj oferty',
  },
  statuses: {
    submitted: 'Wysłana',
    shortlisted: 'Na krótkiej liście',
    accepted: 'Przyjęta',
    rejected: 'Odrzucona',
    withdrawn: 'Wycofana',
  },
  actions: {
    shortlisted: 'Na krótką listę',
    accepted: 'Przyjmij',
    rejected: 'Odrzuć',
    withdrawn: 'Wycofaj aplikację',
  },
  confirmations: {
    accepted: {
      title: 'Przyjąć tę aplikację?',
      message: 'Decyzja jest ostateczna i ta osoba ją zobaczy. {{disclaimer}}',
    },
    rejected: {
      title: 'Odrzucić tę aplikację?',
      message: 'Decyzja jest ostateczna i ta osoba ją zobaczy.',
    },
    withdrawn: {
      title: 'Wycofać aplikację?',
      message: 'Nie da się ponownie aplikować na tę ofertę.',
    },
  },
};
