export const signIn = {
  welcome: {
    title: 'Gute Arbeit für Leute vom Fach',
    findTitle: 'Arbeit in der Nähe und im Nachbarland',
    findText: 'Deutschland, Österreich und Polen',
    showTitle: 'Zeigen Sie, was Sie können',
    showText: 'Ein Profil in drei Sprachen',
    followTitle: 'Wissen, woran Sie sind',
    followText: 'Jeder Schritt von der Bewerbung bis zur Zusage',
  },
  browse: 'Erst Angebote ansehen',
  back: 'Zurück',
  reasons: {
    apply: 'Melden Sie sich an, um sich zu bewerben. Danach geht es zurück zum Angebot.',
    save: 'Melden Sie sich an, um sich das Angebot zu merken. Danach geht es zurück zum Angebot.',
  },
  start: 'Anmelden oder registrieren',
  title: 'Anmelden',
  email: 'E-Mail-Adresse',
  emailIntroduction:
    'Wir schicken Ihnen einen Code per E-Mail, ein Passwort brauchen Sie nicht. Wenn Sie neu sind, wird dabei Ihr Konto angelegt.',
  sendCode: 'Code senden',
  codeTitle: 'Code eingeben',
  codeIntroduction:
    'Wir haben einen {{codeLength}}-stelligen Code an {{email}} geschickt. Sehen Sie auch im Spam-Ordner nach.',
  code: 'Code',
  signIn: 'Anmelden',
  resend: 'Neuen Code senden',
  resendIn: 'Neuer Code in {{seconds}} Sek.',
  useNewestEmail: 'Wir haben einen neuen Code geschickt. Verwenden Sie den aus der neuesten E-Mail.',
  changeEmail: 'Andere Adresse verwenden',
  signOut: 'Abmelden',
};
