export const entries = {
  experience: {
    title: 'Experience',
    add: 'Add experience',
    ongoing: 'I still work here',
    empty: 'Add the jobs and contracts you have worked on.',
  },
  education: {
    title: 'Education',
    add: 'Add education',
    ongoing: 'I am still training here',
    empty: 'Add your trade school, apprenticeship or courses.',
  },
  fields: {
    role: 'Job title',
    employer: 'Employer',
    description: 'What you did',
    school: 'School or training company',
    qualification: 'Qualification',
    startDate: 'From',
    endDate: 'To',
  },
  hints: {
    trade: 'Companies abroad read it in their own language.',
    description: 'Methods, machines, materials, types of site.',
    qualification: 'For example: electrical technician',
  },
  deleteTitle: 'Delete this entry?',
  deleteMessage: 'It will be removed from your profile and from the next CV you generate.',
};
