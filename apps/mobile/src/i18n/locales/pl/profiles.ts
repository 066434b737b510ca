export const profiles = {
  edit: 'Edytuj profil',
  addPhone: 'Dodaj numer telefonu',
  availableFromDate: 'Od {{date}}',
  availability: {
    available_now: 'Od zaraz',
    available_from: 'Od wybranego dnia',
    not_available: 'Nie szukam pracy',
  },
  completion: {
    title: 'Uzupełnij swój profil',
    message: 'Aby aplikować, podaj jeszcze:',
    action: 'Uzupełnij profil',
  },
  sections: {
    about: 'O Tobie',
    location: 'Gdzie i od kiedy',
    contact: 'Kontakt i widoczność',
  },
  fields: {
    displayName: 'Imię i nazwisko',
    headline: 'Krótko o Tobie',
    trades: 'Zawody',
    skills: 'Umiejętności',
    region: 'Region',
    city: 'Miejscowość',
    availability: 'Dostępność',
    availableFrom: 'Mogę zacząć od',
    phone: 'Telefon',
  },
  hints: {
    headline: 'Na przykład: spawanie TIG i MAG, 8 lat na rurociągach',
    skills: 'Oddziel je przecinkami.',
  },
  visibility: {
    label: 'Pozwól firmom mnie znaleźć',
    description:
      'Zobaczą Twój profil, telefon, adres e-mail, CV i dokumenty. Bez tego widzą je tylko firmy, do których aplikujesz.',
    visible: 'Profil widoczny dla firm',
    hidden: 'Profil ukryty w wyszukiwarce',
  },
};
