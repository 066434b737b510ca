export const entries = {
  experience: {
    title: 'Berufserfahrung',
    add: 'Berufserfahrung hinzufügen',
    ongoing: 'Ich arbeite noch hier',
    empty: 'Tragen Sie Ihre bisherigen Stellen und Aufträge ein.',
  },
  education: {
    title: 'Ausbildung',
    add: 'Ausbildung hinzufügen',
    ongoing: 'Die Ausbildung läuft noch',
    empty: 'Tragen Sie Lehre, Berufsschule oder Lehrgänge ein.',
  },
  fields: {
    role: 'Tätigkeit',
    employer: 'Arbeitgeber',
    description: 'Aufgaben',
    school: 'Schule oder Ausbildungsbetrieb',
    qualification: 'Abschluss',
    startDate: 'Von',
    endDate: 'Bis',
  },
  hints: {
    trade: 'Firmen im Ausland lesen ihn in ihrer Sprache.',
    description: 'Verfahren, Maschinen, Werkstoffe, Art der Baustellen.',
    qualification: 'Zum Beispiel: Gesellenbrief Metallbau',
  },
  deleteTitle: 'Eintrag löschen?',
  deleteMessage: 'Er fehlt dann in Ihrem Profil und im nächsten Lebenslauf, den Sie erstellen.',
};
