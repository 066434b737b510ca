export const accounts = {
  settings: 'Einstellungen',
  language: 'Sprache',
  account: 'Konto',
  privacy: 'Privatsphäre',
  analytics: {
    title: 'Nutzungsstatistik teilen',
    description:
      'Damit zählen wir Angebote, Bewerbungen und Entscheidungen – mit Ihrer Konto-ID, ohne Namen und Texte.',
  },
  export: {
    title: 'Meine Daten herunterladen',
    description: 'Eine ZIP-Datei mit Ihren Daten und Dateien',
  },
  legal: {
    title: 'Über Fach',
    terms: 'Nutzungsbedingungen',
    privacy: 'Datenschutz',
    imprint: 'Impressum',
    acceptance:
      'Mit dem Anlegen eines Kontos akzeptieren Sie die Nutzungsbedingungen. Unter Datenschutz steht, wie wir Ihre Daten verwenden.',
  },
  deletion: {
    title: 'Konto löschen',
    question: 'Konto endgültig löschen?',
    confirm: 'Endgültig löschen',
    effects: {
      tradesperson:
        'Profil, Dokumente, Lebensläufe, Nachrichten, Suchaufträge und gemerkte Angebote werden gelöscht, offene Bewerbungen zurückgezogen. Das lässt sich nicht rückgängig machen.',
      company:
        'Firmenprofil, Logo, Nachrichten, Notizen und gemerkte Fachkräfte werden gelöscht, Ihre Angebote geschlossen. Das lässt sich nicht rückgängig machen.',
      newAccount: 'Ihre E-Mail-Adresse wird gelöscht. Sie können sich jederzeit neu registrieren.',
    },
    done: 'Ihr Konto wurde gelöscht.',
  },
  update: {
    title: 'Bitte aktualisieren Sie Fach',
    message:
      'Diese Version funktioniert nicht mehr. Installieren Sie die neue aus dem App-Store. Ihr Konto und Ihre Daten bleiben erhalten.',
    openStore: 'Jetzt aktualisieren',
  },
  crash: {
    title: 'Diese Seite lässt sich nicht anzeigen',
    message: 'Der Fehler liegt bei uns. Alles, was Sie gespeichert haben, bleibt erhalten.',
  },
  role: {
    title: 'Wie nutzen Sie Fach?',
    introduction: 'Diese Wahl gilt dauerhaft für diese E-Mail-Adresse.',
    tradesperson: {
      title: 'Fachkraft',
      description: 'Ich suche eine Stelle oder einen Auftrag.',
    },
    company: {
      title: 'Firma',
      description: 'Wir veröffentlichen Angebote und stellen ein.',
    },
    acceptDisclaimer: 'Verstanden und akzeptiert',
  },
};
