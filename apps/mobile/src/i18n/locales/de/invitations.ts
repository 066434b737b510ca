export const invitations = {
  title: 'Einladungen',
  description: '{{city}} · Die Firma lädt Sie ein, sich zu bewerben.',
  decline: 'Ablehnen',
  declineTitle: 'Einladung ablehnen?',
  declineMessage: 'Die Firma sieht, dass Sie abgelehnt haben.',
  inviteToApply: 'Zur Bewerbung einladen',
  chooseOffer: 'Angebot auswählen',
  invite: 'Einladen',
  alreadyApplied: 'Diese Person hat sich bereits auf dieses Angebot beworben.',
  invitedAt: 'Eingeladen: {{age}}',
  findCandidates: 'Fachkräfte suchen',
  statuses: {
    pending: 'Eingeladen, noch keine Antwort',
    applied: 'Beworben',
    declined: 'Abgelehnt',
    expired: 'Nicht beantwortet',
  },
  noOffers: {
    title: 'Sie haben kein offenes Angebot',
    message: 'Veröffentlichen Sie ein Angebot und laden Sie dann Fachkräfte dazu ein.',
    action: 'Neues Angebot',
  },
  empty: {
    title: 'Noch keine Einladungen',
    message: 'Öffnen Sie das Profil einer Fachkraft, um sie zu diesem Angebot einzuladen.',
  },
};
