export const applications = {
  apply: 'Bewerben',
  applied: 'Beworben',
  viewStatus: 'Zum Status',
  viewOffer: 'Angebot ansehen',
  yourApplication: 'Ihre Bewerbung',
  send: 'Bewerbung senden',
  sentToast: 'Ihre Bewerbung wurde gesendet.',
  coverNote: 'Anschreiben',
  coverNoteHint: 'Ein paar Worte genügen. Bis zu {{limit}} Zeichen.',
  sharingNotice:
    'Die Firma sieht Ihr Profil, Ihre Telefonnummer und E-Mail-Adresse, Ihren Lebenslauf und Ihre Dokumente.',
  offerClosed: 'Angebot geschlossen',
  timeline: 'Verlauf',
  decision: 'Entscheidung der Firma',
  decisionPending: 'Steht noch aus',
  applicants: 'Bewerbungen',
  profileUnavailable: 'Das Profil ist nicht mehr verfügbar',
  noApplicants: {
    title: 'Noch keine Bewerbungen',
    message: 'Hier sehen Sie, wer sich auf dieses Angebot bewirbt.',
  },
  empty: {
    title: 'Noch keine Bewerbungen',
    message: 'Bewerben Sie sich und verfolgen Sie hier den Stand.',
    action: 'Angebote ansehen',
  },
  statuses: {
    submitted: 'Eingereicht',
    shortlisted: 'Engere Wahl',
    accepted: 'Zugesagt',
    rejected: 'Abgesagt',
    withdrawn: 'Zurückgezogen',
  },
  actions: {
    shortlisted: 'Engere Wahl',
    accepted: 'Zusagen',
    rejected: 'Absagen',
    withdrawn: 'Bewerbung zurückziehen',
  },
  confirmations: {
    accepted: {
      title: 'Dieser Person zusagen?',
      message: 'Die Zusage ist endgültig und wird der Person angezeigt. {{disclaimer}}',
    },
    rejected: {
      title: 'Dieser Person absagen?',
      message: 'Die Absage ist endgültig und wird der Person angezeigt.',
    },
    withdrawn: {
      title: 'Bewerbung zurückziehen?',
      message: 'Sie können sich auf dieses Angebot nicht noch einmal bewerben.',
    },
  },
};
