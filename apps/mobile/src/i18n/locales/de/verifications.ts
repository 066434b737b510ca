export const verifications = {
  title: 'Firmenprüfung',
  request: 'Prüfung beantragen',
  registerNumber: 'Registernummer',
  hintWithTaxId: 'Wir verwenden Ihre USt-IdNr. {{taxId}}. Eine HRB-, FN-, KRS- oder REGON-Nummer hilft bei der Suche.',
  hintWithoutTaxId: 'HRB mit Amtsgericht, FN, KRS oder REGON. Oder ergänzen Sie die USt-IdNr. im Firmenprofil.',
  rejection: 'Wir konnten Ihre Firma nicht bestätigen: {{reason}}',
  statuses: {
    unverified: 'Abzeichen erhalten und mehr Fachkräfte erreichen',
    pending: 'Wir prüfen Ihren Antrag',
    rejected: 'Wir konnten Ihre Firma nicht bestätigen',
    verified: 'Ihre Firma ist geprüft',
  },
  messages: {
    pending:
      'Wir melden uns über selbst recherchierte Kontaktdaten bei Ihrer Firma und senden das Ergebnis per E-Mail. Wenn Sie Name oder USt-IdNr. ändern, entfällt der Antrag.',
    verified:
      'Das Abzeichen steht bei Ihren Angeboten und auf Ihrer Firmenseite. Wenn Sie Name oder USt-IdNr. ändern, entfällt es.',
  },
  badge: { title: 'Abzeichen bei jedem Angebot', text: 'Fachkräfte sehen, dass es Ihre Firma wirklich gibt.' },
  reach: {
    title: 'Mehr Fachkräfte',
    text: 'Manche Profile sehen nur geprüfte Firmen, und Sie können täglich mehr Profile öffnen.',
  },
  process: {
    title: 'Wir kontaktieren Ihre Firma',
    text: 'Dazu nutzen wir Kontaktdaten aus einem Register oder einer anderen unabhängigen Quelle.',
  },
};
