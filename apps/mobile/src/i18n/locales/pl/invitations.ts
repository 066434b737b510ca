export const invitations = {
  title: 'Zaproszenia',
  description: '{{city}} · Firma zaprasza Cię do aplikowania.',
  decline: 'Odrzuć',
  declineTitle: 'Odrzucić zaproszenie?',
  declineMessage: 'Firma zobaczy, że zaproszenie zostało odrzucone.',
  inviteToApply: 'Zaproś do aplikowania',
  chooseOffer: 'Wybierz ofertę',
  invite: 'Zaproś',
  alreadyApplied: 'Aplikacja tej osoby na tę ofertę już wpłynęła.',
  invitedAt: 'Zaproszenie: {{age}}',
  findCandidates: 'Szukaj fachowców',
  statuses: {
    pending: 'Zaproszono, czeka na odpowiedź',
    applied: 'Aplikacja wpłynęła',
    declined: 'Zaproszenie odrzucone',
    expired: 'Bez odpowiedzi',
  },
  noOffers: {
    title: 'Nie masz otwartej oferty',
    message: 'Opublikuj ofertę, a potem zaproś do niej fachowców.',
    action: 'Nowa oferta',
  },
  empty: {
    title: 'Nie ma jeszcze zaproszeń',
    message: 'Otwórz profil fachowca, aby zaprosić go do tej oferty.',
  },
};
