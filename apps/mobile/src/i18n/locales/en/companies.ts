export const companies = {
  edit: 'Edit company profile',
  about: 'About the company',
  verified: 'Verified company',
  contactVisibility: 'Only people who apply to your offers see these details.',
  openOffers: 'Open offers',
  responseRate: 'Answers {{percent}}% of applications within {{dayCount}} days',
  responseTime_one: 'Usually responds within a day',
  responseTime_other: 'Usually responds within {{count}} days',
  verificationWarning: 'If you change the name or the tax ID, the company must be verified again.',
  taxIdHint: 'NIP, USt-IdNr. or UID, with or without the country prefix.',
  setup: {
    title: 'Introduce your company',
    message: 'Add its name, location and contact address. Then you can publish offers.',
    action: 'Set up company profile',
  },
  fields: {
    name: 'Company name',
    taxId: 'Tax ID',
    description: 'Description',
    contactEmail: 'Contact email',
    contactPhone: 'Contact phone',
  },
};
