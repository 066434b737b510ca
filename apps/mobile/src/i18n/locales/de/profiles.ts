export const profiles = {
  edit: 'Profil bearbeiten',
  notStated: 'Keine Angabe',
  availableFromDate: 'Ab {{date}}',
  availability: {
    available_now: 'Sofort verfügbar',
    available_from: 'Ab Datum',
    not_available: 'Nicht verfügbar',
  },
  completion: {
    title: 'Vervollständigen Sie Ihr Profil',
    message: 'Für eine Bewerbung fehlt noch:',
    action: 'Profil ergänzen',
  },
  nextStep: {
    title: 'Nächster Schritt',
    skip: 'Schritt überspringen',
    phone: {
      action: 'Telefonnummer angeben',
      reason: 'Eine interessierte Firma kann Sie gleich anrufen.',
    },
    experience: {
      action: 'Letzte Stelle eintragen',
      reason: 'Zeigen Sie, wo Sie gearbeitet haben. Das steht dann auch im Lebenslauf.',
    },
    qualifications: {
      action: 'Nachweise eintragen',
      reason: 'Jedes Angebot zeigt dann, welche Anforderungen Sie erfüllen.',
    },
    documents: {
      action: 'Zertifikat fotografieren',
      reason: 'Firmen können Ihre Dokumente lesen, ohne nachzufragen.',
    },
    languages: {
      action: 'Sprachen angeben',
      reason: 'Firmen suchen nach Sprache und Einsatzland.',
    },
    education: {
      action: 'Ausbildung eintragen',
      reason: 'Lehre, Berufsschule oder Lehrgang runden Ihren Lebenslauf ab.',
    },
  },
  sections: {
    about: 'Über Sie',
    work: 'Ihre Arbeit',
    languages: 'Sprachen und Länder',
  },
  fields: {
    displayName: 'Vor- und Nachname',
    headline: 'Kurzbeschreibung',
    trades: 'Berufe',
    skills: 'Kenntnisse',
    region: 'Region',
    city: 'Ort',
    availability: 'Verfügbarkeit',
    availableFrom: 'Verfügbar ab',
    phone: 'Telefon',
    languages: 'Sprachkenntnisse',
    workCountries: 'Mögliche Einsatzländer',
  },
  hints: {
    headline: 'Zum Beispiel: WIG- und MAG-Schweißen, 8 Jahre im Rohrleitungsbau',
    skills: 'Trennen Sie die Angaben mit Kommas.',
    workCountries: 'Wählen Sie alle Länder, in denen Sie arbeiten würden, auch Ihr eigenes.',
  },
  visibility: {
    title: 'Sichtbarkeit',
    question: 'Wer darf Sie finden?',
    disclosure:
      'Eine Firma, die Sie findet oder bei der Sie sich bewerben, sieht Profil, Telefon, E-Mail-Adresse, Lebenslauf und Dokumente.',
    hidden: {
      label: 'Niemand',
      status: 'In der Suche verborgen',
      description: 'Nur Firmen, bei denen Sie sich bewerben, sehen Sie.',
    },
    verified_companies: {
      label: 'Geprüfte Firmen',
      status: 'Für geprüfte Firmen sichtbar',
      description: 'Fach hat ihre Identität bestätigt.',
    },
    all_companies: {
      label: 'Alle Firmen',
      status: 'Für alle Firmen sichtbar',
      description: 'Die größte Reichweite, aber jeder kann sich als Firma registrieren.',
    },
  },
  views: {
    title: 'Wer mein Profil angesehen hat',
    weeklyCount_one: '{{count}} Firma hat Ihr Profil diese Woche angesehen',
    weeklyCount_other: '{{count}} Firmen haben Ihr Profil diese Woche angesehen',
    empty: 'Keine Aufrufe in den letzten 90 Tagen',
    emptyMessage: 'Hier stehen Firmen, die Ihr Profil, Ihren Lebenslauf oder Ihre Dokumente öffnen.',
    unnamedCompany: 'Firma ohne Profil',
    resources: {
      profile: 'Profil',
      cv: 'Lebenslauf',
      document: 'Gelöschtes Dokument',
    },
  },
};
