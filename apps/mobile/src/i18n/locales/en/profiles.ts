export const profiles = {
  edit: 'Edit profile',
  addPhone: 'Add your phone number',
  availableFromDate: 'From {{date}}',
  availability: {
    available_now: 'Available now',
    available_from: 'From a date',
    not_available: 'Not available',
  },
  completion: {
    title: 'Complete your profile',
    message: 'To apply, you still need to add:',
    action: 'Complete profile',
  },
  sections: {
    about: 'About you',
    location: 'Where and when',
    contact: 'Contact and visibility',
  },
  fields: {
    displayName: 'Full name',
    headline: 'Headline',
    trades: 'Trades',
    skills: 'Skills',
    region: 'Region',
    city: 'City',
    availability: 'Availability',
    availableFrom: 'Available from',
    phone: 'Phone',
  },
  hints: {
    headline: 'For example: TIG and MAG welder, 8 years on pipelines',
    skills: 'Separate them with commas.',
  },
  visibility: {
    label: 'Let companies find me',
    description:
      'They will see your profile, phone, email address, CV and documents. Otherwise only the companies you apply to see them.',
    visible: 'Visible to companies',
    hidden: 'Hidden from search',
  },
};
