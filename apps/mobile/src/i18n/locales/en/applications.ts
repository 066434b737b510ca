export const applications = {
  apply: 'Apply',
  applied: 'Applied',
  viewStatus: 'View status',
  viewOffer: 'View offer',
  yourApplication: 'Your application',
  send: 'Send application',
  sentToast: 'Your application is sent.',
  coverNote: 'Cover note',
  coverNoteHint: 'A few words are enough. Up to {{limit}} characters.',
  sharingNotice: 'The company will see your profile, phone, email address, CV and documents.',
  offerClosed: 'Offer closed',
  timeline: 'Timeline',
  decision: 'Company’s decision',
  decisionPending: 'Still open',
  applicants: 'Applicants',
  profileUnavailable: 'The profile is no longer available',
  noApplicants: {
    title: 'No applicants yet',
    message: 'People who apply to this offer appear here.',
  },
  empty: {
    title: 'No applications yet',
    message: 'Apply to an offer and follow its status here.',
    action: 'Browse offers',
  },
  statuses: {
    submitted: 'Submitted',
    shortlisted: 'Shortlisted',
    accepted: 'Accepted',
    rejected: 'Rejected',
    withdrawn: 'Withdrawn',
  },
  actions: {
    shortlisted: 'Shortlist',
    accepted: 'Accept',
    rejected: 'Reject',
    withdrawn: 'Withdraw application',
  },
  confirmations: {
    accepted: {
      title: 'Accept this application?',
      message: 'The decision is final, and the applicant will see it. {{disclaimer}}',
    },
    rejected: {
      title: 'Reject this application?',
      message: 'The decision is final, and the applicant will see it.',
    },
    withdrawn: {
      title: 'Withdraw your application?',
      message: 'You cannot apply to this offer again.',
    },
  },
};
