export const companies = {
  edit: 'Edit company profile',
  about: 'About the company',
  verified: 'Verified company',
  contactVisibility: 'Only people who apply to your offers see these details.',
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
