export const companies = {
  edit: 'Edytuj profil firmy',
  about: 'O firmie',
  verified: 'Firma zweryfikowana',
  contactVisibility: 'Te dane widzą tylko osoby, które aplikują na Twoje oferty.',
  setup: {
    title: 'Przedstaw swoją firmę',
    message: 'Podaj nazwę, siedzibę i adres kontaktowy. Potem możesz publikować oferty.',
    action: 'Utwórz profil firmy',
  },
  fields: {
    name: 'Nazwa firmy',
    taxId: 'NIP',
    description: 'Opis',
    contactEmail: 'E-mail kontaktowy',
    contactPhone: 'Telefon kontaktowy',
  },
};
