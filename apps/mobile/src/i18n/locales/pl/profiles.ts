export const profiles = {
  edit: 'Edytuj profil',
  notStated: 'Nie podano',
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
  nextStep: {
    title: 'Następny krok',
    skip: 'Pomiń ten krok',
    phone: {
      action: 'Podaj numer telefonu',
      reason: 'Zainteresowana firma od razu do Ciebie zadzwoni.',
    },
    experience: {
      action: 'Wpisz ostatnią pracę',
      reason: 'Pokaż swoje doświadczenie. Trafi też do Twojego CV.',
    },
    qualifications: {
      action: 'Wpisz swoje uprawnienia',
      reason: 'Przy każdej ofercie zobaczysz, które wymagania spełniasz.',
    },
    documents: {
      action: 'Zrób zdjęcie świadectwa',
      reason: 'Firmy zobaczą Twoje papiery bez dopytywania.',
    },
    languages: {
      action: 'Podaj języki',
      reason: 'Firmy szukają według języka i kraju pracy.',
    },
    education: {
      action: 'Wpisz szkołę lub kurs',
      reason: 'Szkoła zawodowa lub kurs uzupełni Twoje CV.',
    },
  },
  sections: {
    about: 'O Tobie',
    work: 'Twoja praca',
    languages: 'Języki i kraje',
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
    languages: 'Znajomość języków',
    workCountries: 'Kraje pracy',
  },
  hints: {
    headline: 'Na przykład: spawanie TIG i MAG, 8 lat na rurociągach',
    skills: 'Oddziel je przecinkami.',
    workCountries: 'Zaznacz każdy kraj, w którym chcesz pracować, także swój.',
  },
  visibility: {
    title: 'Widoczność',
    question: 'Kto może Cię znaleźć?',
    disclosure:
      'Firma, która Cię znajdzie lub do której aplikujesz, widzi Twój profil, telefon, adres e-mail, CV i dokumenty.',
    hidden: {
      label: 'Nikt',
      status: 'Profil ukryty w wyszukiwarce',
      description: 'Widzą Cię tylko firmy, do których aplikujesz.',
    },
    verified_companies: {
      label: 'Zweryfikowane firmy',
      status: 'Widzą Cię zweryfikowane firmy',
      description: 'Ich tożsamość potwierdził Fach.',
    },
    all_companies: {
      label: 'Wszystkie firmy',
      status: 'Widzą Cię wszystkie firmy',
      description: 'Największy zasięg, ale konto firmy może założyć każdy.',
    },
  },
  views: {
    title: 'Kto oglądał mój profil',
    weeklyCount_one: '{{count}} firma oglądała Twój profil w tym tygodniu',
    weeklyCount_few: '{{count}} firmy oglądały Twój profil w tym tygodniu',
    weeklyCount_many: '{{count}} firm oglądało Twój profil w tym tygodniu',
    weeklyCount_other: '{{count}} firmy oglądało Twój profil w tym tygodniu',
    empty: 'Brak wyświetleń z ostatnich 90 dni',
    emptyMessage: 'Tu pojawią się firmy, które otworzą Twój profil, CV lub dokumenty.',
    unnamedCompany: 'Firma bez profilu',
    resources: {
      profile: 'Profil',
      cv: 'CV',
      document: 'Usunięty dokument',
    },
  },
};
