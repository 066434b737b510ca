export const jobAlerts = {
  create: 'Powiadamiaj o takich ofertach',
  created: 'Alert zapisany. Znajdziesz go w zakładce Zapisane.',
  isActive: 'Alert włączony',
  allTrades: 'Wszystkie zawody',
  quotedText: '„{{text}}”',
  delete: 'Usuń alert: {{name}}',
  deleteTitle: 'Usunąć ten alert?',
  deleteMessage: 'Przestanie powiadamiać Cię o nowych ofertach.',
  empty: {
    title: 'Nie masz jeszcze alertów',
    message: 'Ustaw filtry w Ofertach i włącz powiadomienia. Damy Ci znać o każdej nowej pasującej ofercie.',
    action: 'Ustaw filtry',
  },
};
