export const savedOffers = {
  save: 'Save offer',
  sections: {
    offers: 'Offers',
    alerts: 'Alerts',
  },
  empty: {
    title: 'No saved offers',
    message: 'Tap the bookmark on an offer to keep it here.',
    action: 'Browse jobs',
  },
};
