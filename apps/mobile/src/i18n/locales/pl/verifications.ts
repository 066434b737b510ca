export const verifications = {
  title: 'Weryfikacja',
  request: 'Poproś o weryfikację',
  registerNumber: 'Numer w rejestrze',
  hintWithTaxId: 'Użyjemy numeru NIP {{taxId}}. Numer KRS, REGON, HRB lub FN pomoże nam znaleźć firmę.',
  hintWithoutTaxId: 'KRS, REGON, HRB z nazwą sądu lub FN. Możesz też dodać NIP w profilu firmy.',
  rejection: 'Nie udało się zweryfikować firmy: {{reason}}',
  statuses: {
    unverified: 'Zdobądź odznakę i dotrzyj do większej liczby fachowców',
    pending: 'Sprawdzamy Twoją prośbę',
    rejected: 'Nie udało się zweryfikować firmy',
    verified: 'Twoja firma jest zweryfikowana',
  },
  messages: {
    pending:
      'Sami znajdziemy dane firmy i się z nią skontaktujemy, a wynik wyślemy e-mailem. Zmiana nazwy lub numeru NIP anuluje prośbę.',
    verified: 'Odznaka jest widoczna przy Twoich ofertach i na stronie firmy. Zmiana nazwy lub numeru NIP ją usuwa.',
  },
  badge: { title: 'Odznaka przy każdej ofercie', text: 'Fachowcy widzą, że Twoja firma naprawdę istnieje.' },
  reach: {
    title: 'Więcej fachowców',
    text: 'Część profili widzą tylko zweryfikowane firmy. Otworzysz też więcej profili dziennie.',
  },
  process: {
    title: 'Skontaktujemy się z firmą',
    text: 'Użyjemy danych z publicznego rejestru lub innego niezależnego źródła.',
  },
};
