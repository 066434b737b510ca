export const blocks = {
  title: 'Blockierte Konten',
  block: 'Blockieren',
  blockUser: '{{name}} blockieren',
  unblock: 'Blockierung aufheben',
  blockedAt: 'Blockiert am {{time}}',
  unnamedAccount: 'Konto ohne Namen',
  blockedToast: 'Blockiert. In den Einstellungen können Sie das rückgängig machen.',
  unblockedToast: 'Die Blockierung ist aufgehoben.',
  confirmation: {
    title: '{{name}} blockieren?',
    company:
      'Diese Firma kann Sie nicht mehr finden, Ihr Profil und Ihre Dateien nicht öffnen und Ihnen nicht schreiben. Sie sehen ihre Angebote nicht mehr. Wir teilen ihr das nicht mit.',
    candidate:
      'Diese Person sieht Ihre Angebote nicht mehr und kann sich weder bewerben noch Ihnen schreiben. Sie sehen ihr Profil und ihre Dateien nicht mehr. Wir teilen ihr das nicht mit.',
  },
  unblockConfirmation: {
    title: '{{name}} nicht mehr blockieren?',
    message: 'Sie können einander wieder sehen und kontaktieren.',
  },
  empty: {
    title: 'Niemand ist blockiert',
    companies:
      'Um sich vor einer Firma zu verbergen, etwa Ihrem jetzigen Arbeitgeber, öffnen Sie deren Seite und wählen Sie im Menü „Blockieren“.',
    candidates:
      'Um eine Person zu blockieren, öffnen Sie deren Profil oder Bewerbung und wählen Sie im Menü „Blockieren“.',
  },
};
