export const profiles = {
  edit: 'Profil bearbeiten',
  addPhone: 'Telefonnummer hinzufügen',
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
  sections: {
    about: 'Über Sie',
    location: 'Wo und ab wann',
    contact: 'Kontakt und Sichtbarkeit',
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
  },
  hints: {
    headline: 'Zum Beispiel: WIG- und MAG-Schweißen, 8 Jahre im Rohrleitungsbau',
    skills: 'Trennen Sie die Angaben mit Kommas.',
  },
  visibility: {
    label: 'Firmen dürfen mich finden',
    description:
      'Firmen sehen dann Profil, Telefon, E-Mail-Adresse, Lebenslauf und Dokumente. Sonst sehen das nur Firmen, bei denen Sie sich bewerben.',
    visible: 'Für Firmen sichtbar',
    hidden: 'In der Suche verborgen',
  },
};
