export const offers = {
  new: 'New offer',
  edit: 'Edit offer',
  publish: 'Publish offer',
  publishedToast: 'Your offer is published.',
  published: 'Posted {{age}}',
  close: 'Close offer',
  closeTitle: 'Close this offer?',
  closeMessage: 'It leaves the search and takes no new applications. You can reopen it later.',
  reopen: 'Reopen offer',
  closedNotice: 'This offer is closed and takes no new applications.',
  applicantCount_one: '{{count}} applicant',
  applicantCount_other: '{{count}} applicants',
  types: {
    job: 'Job',
    contract: 'Contract',
  },
  statuses: {
    open: 'Open',
    closed: 'Closed',
  },
  groups: {
    open: 'Open',
    closed: 'Closed',
  },
  empty: {
    open: {
      title: 'No open offers',
      message: 'Publish an offer, and tradespeople in three countries can apply.',
    },
    closed: {
      title: 'No closed offers',
      message: 'Offers that you close stay here, ready to reopen.',
    },
  },
  sections: {
    position: 'Position',
    terms: 'Place and terms',
    details: 'About the work',
  },
  fields: {
    title: 'Title',
    type: 'Type',
    payText: 'Pay',
    startDate: 'Start',
    description: 'Description',
    requirements: 'Requirements',
  },
  hints: {
    title: 'Keep it gender-neutral, for example "TIG welder (m/f/d)".',
    payText: 'For example: 21–24 € an hour, gross',
  },
};
