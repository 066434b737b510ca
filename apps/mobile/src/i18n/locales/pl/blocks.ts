export const blocks = {
  title: 'Zablokowane konta',
  block: 'Zablokuj',
  blockUser: 'Zablokuj: {{name}}',
  unblock: 'Odblokuj',
  blockedAt: 'Zablokowano {{time}}',
  unnamedAccount: 'Konto bez nazwy',
  blockedToast: 'Zablokowano. Możesz to cofnąć w ustawieniach.',
  unblockedToast: 'Blokada została usunięta.',
  confirmation: {
    title: 'Zablokować konto {{name}}?',
    company:
      'Ta firma nie znajdzie Cię, nie otworzy Twojego profilu ani plików i nie napisze do Ciebie. Nie zobaczysz jej ofert. Nie powiadomimy jej o tym.',
    candidate:
      'Ta osoba nie zobaczy Twoich ofert, nie wyśle aplikacji ani wiadomości. Nie zobaczysz jej profilu ani plików. Nie powiadomimy jej o tym.',
  },
  unblockConfirmation: {
    title: 'Odblokować konto {{name}}?',
    message: 'Wasze konta znów będą dla siebie widoczne, a kontakt będzie możliwy.',
  },
  empty: {
    title: 'Nikogo nie blokujesz',
    companies: 'Aby ukryć się przed firmą, np. obecnym pracodawcą, otwórz jej stronę i wybierz w menu Zablokuj.',
    candidates: 'Aby kogoś zablokować, otwórz profil lub aplikację tej osoby i wybierz w menu Zablokuj.',
  },
};
