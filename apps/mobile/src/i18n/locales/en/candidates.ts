export const candidates = {
  searchTitle: 'Candidates',
  profileTitle: 'Candidate',
  empty: 'No candidates match these filters',
  experienceYears_one: '{{count}} year of experience',
  experienceYears_other: '{{count}} years of experience',
  filters: {
    city: 'Lives in (exact city)',
    trade: 'Trade',
    availability: 'Availability',
    qualification: 'Qualification',
    language: 'Language',
    workCountry: 'Would work in',
    region: 'Region',
  },
  availability: {
    available_now: 'Available now',
    available_from: 'Available later',
    not_available: 'Not available',
  },
  qualificationStatus: {
    met: 'Declares this qualification',
    comparable: 'Comparable qualification',
  },
  dailyLimit: {
    title: 'No more new profiles today',
    explanation:
      'The daily limit protects the data of tradespeople. Your applicants do not count towards it, and verified companies have a higher one.',
  },
  saved: {
    save: 'Save {{name}}',
    remove: 'Remove {{name}} from saved',
    removed: 'Removed {{name}}',
    undo: 'Undo',
    empty: 'No saved candidates',
    emptyMessage: 'Tap the bookmark on a candidate to keep them here.',
    search: 'Find candidates',
  },
};
