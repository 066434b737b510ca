export const companies = {
  edit: 'Firmenprofil bearbeiten',
  about: 'Über die Firma',
  verified: 'Geprüfte Firma',
  contactVisibility: 'Diese Angaben sieht nur, wer sich bei Ihnen bewirbt.',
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
