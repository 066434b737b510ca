export const reports = {
  send: 'Wyślij zgłoszenie',
  sentToast: 'Dziękujemy. Sprawdzimy Twoje zgłoszenie.',
  detailsHint: 'Opisz, co się stało, a jeśli to niezgodne z prawem – dlaczego.',
  emailHint: 'Na ten adres wyślemy potwierdzenie i naszą decyzję.',
  goodFaithNotice:
    'Wysyłając zgłoszenie, potwierdzasz, że według Twojej wiedzy jest prawdziwe i kompletne. Nie ujawniamy, kto je wysłał.',
  titles: {
    offer: 'Zgłoś ofertę',
    company: 'Zgłoś firmę',
    candidate: 'Zgłoś profil',
    message: 'Zgłoś wiadomość',
  },
  fields: {
    reason: 'Co jest nie tak?',
    details: 'Szczegóły',
    reporterName: 'Twoje imię i nazwisko',
    reporterEmail: 'Twój adres e-mail',
  },
};
