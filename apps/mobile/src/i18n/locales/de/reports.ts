export const reports = {
  send: 'Meldung senden',
  sentToast: 'Danke. Wir prüfen Ihre Meldung.',
  detailsHint: 'Beschreiben Sie, was passiert ist und gegebenenfalls, warum es rechtswidrig ist.',
  emailHint: 'An diese Adresse senden wir die Bestätigung und unsere Entscheidung.',
  goodFaithNotice:
    'Mit dem Senden bestätigen Sie, dass die Meldung nach bestem Wissen richtig und vollständig ist. Wir geben nicht weiter, von wem sie stammt.',
  titles: {
    offer: 'Angebot melden',
    company: 'Firma melden',
    candidate: 'Profil melden',
    message: 'Nachricht melden',
  },
  fields: {
    reason: 'Was stimmt nicht?',
    details: 'Einzelheiten',
    reporterName: 'Ihr Name',
    reporterEmail: 'Ihre E-Mail-Adresse',
  },
};
