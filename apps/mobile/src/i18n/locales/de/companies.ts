export const companies = {
  edit: 'Firmenprofil bearbeiten',
  about: 'Über die Firma',
  verified: 'Geprüfte Firma',
  contactVisibility: 'Diese Angaben sieht nur, wer sich bei Ihnen bewirbt.',
  openOffers: 'Offene Angebote',
  responseRate: 'Beantwortet {{percent}} % der Bewerbungen binnen {{dayCount}} Tagen',
  responseTime_one: 'Antwortet meist binnen eines Tages',
  responseTime_other: 'Antwortet meist binnen {{count}} Tagen',
  verificationWarning: 'Wenn Sie Name, USt-IdNr. oder UID ändern, muss die Firma erneut geprüft werden.',
  taxIdHint: 'Mit oder ohne Länderkürzel. Nicht die Steuernummer.',
  setup: {
    title: 'Stellen Sie Ihre Firma vor',
    message: 'Geben Sie Name, Sitz und Kontaktadresse an. Danach können Sie Angebote veröffentlichen.',
    action: 'Firmenprofil anlegen',
  },
  fields: {
    name: 'Firmenname',
    taxId: 'USt-IdNr. oder UID',
    description: 'Beschreibung',
    contactEmail: 'Kontakt-E-Mail',
    contactPhone: 'Kontakttelefon',
  },
};
