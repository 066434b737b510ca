export const profiles = {
  edit: 'Edit profile',
  notStated: 'Not stated',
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
  nextStep: {
    title: 'Next step',
    skip: 'Skip this step',
    phone: {
      action: 'Add your phone number',
      reason: 'A company that wants you can call straight away.',
    },
    experience: {
      action: 'Add your latest job',
      reason: 'Show where you have worked. It goes into your CV too.',
    },
    qualifications: {
      action: 'Add your licences',
      reason: 'Each offer then shows which of its requirements you meet.',
    },
    documents: {
      action: 'Photograph a certificate',
      reason: 'Companies can read your papers without asking for them.',
    },
    languages: {
      action: 'Add your languages',
      reason: 'Companies search by language and by the countries you would work in.',
    },
    education: {
      action: 'Add your school or training',
      reason: 'A trade school, apprenticeship or course completes your CV.',
    },
  },
  sections: {
    about: 'About you',
    work: 'Your work',
    languages: 'Languages and countries',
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
    languages: 'Spoken languages',
    workCountries: 'Would work in',
  },
  hints: {
    headline: 'For example: TIG and MAG welder, 8 years on pipelines',
    skills: 'Separate them with commas.',
    workCountries: 'Choose every country where you would take work, your own too.',
  },
  visibility: {
    title: 'Visibility',
    question: 'Who can find you?',
    disclosure:
      'A company that finds you, or that you apply to, sees your profile, phone, email address, CV and documents.',
    hidden: {
      label: 'Nobody',
      status: 'Hidden from search',
      description: 'Only the companies you apply to see you.',
    },
    verified_companies: {
      label: 'Verified companies',
      status: 'Visible to verified companies',
      description: 'Fach has confirmed who they are.',
    },
    all_companies: {
      label: 'All companies',
      status: 'Visible to all companies',
      description: 'The widest reach, but anyone can register as a company.',
    },
  },
  views: {
    title: 'Who viewed my profile',
    weeklyCount_one: '{{count}} company viewed your profile this week',
    weeklyCount_other: '{{count}} companies viewed your profile this week',
    empty: 'No views in the last 90 days',
    emptyMessage: 'Companies that open your profile, CV or documents appear here.',
    unnamedCompany: 'Company without a profile',
    resources: {
      profile: 'Profile',
      cv: 'CV',
      document: 'Deleted document',
    },
  },
};
