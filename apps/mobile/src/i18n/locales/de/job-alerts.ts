export const jobAlerts = {
  create: 'Als Suchauftrag speichern',
  created: 'Suchauftrag gespeichert. Sie finden ihn unter Gemerkt.',
  isActive: 'Suchauftrag ist aktiv',
  allTrades: 'Alle Berufe',
  quotedText: '„{{text}}“',
  delete: 'Suchauftrag löschen: {{name}}',
  deleteTitle: 'Suchauftrag löschen?',
  deleteMessage: 'Er meldet Ihnen dann keine neuen Angebote mehr.',
  empty: {
    title: 'Noch keine Suchaufträge',
    message:
      'Wählen Sie Ihre Filter und speichern Sie sie als Suchauftrag. Wir melden Ihnen jedes neue passende Angebot.',
    action: 'Filter wählen',
  },
};
