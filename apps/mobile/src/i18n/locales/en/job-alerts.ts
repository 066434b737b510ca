export const jobAlerts = {
  create: 'Create alert from these filters',
  created: 'Alert saved. You will find it under Saved.',
  isActive: 'Alert is on',
  allTrades: 'All trades',
  quotedText: '“{{text}}”',
  delete: 'Delete alert: {{name}}',
  deleteTitle: 'Delete this alert?',
  deleteMessage: 'It will no longer tell you about new offers.',
  empty: {
    title: 'No alerts yet',
    message: 'Set your filters in Jobs and create an alert. We will tell you about every new offer that matches.',
    action: 'Set filters',
  },
};
