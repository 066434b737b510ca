export const reports = {
  send: 'Send report',
  sentToast: 'Thank you. We will review your report.',
  detailsHint: 'Say what happened and, if it is illegal, why.',
  emailHint: 'We send the confirmation and our decision to this address.',
  goodFaithNotice:
    'By sending this report you confirm that it is accurate and complete to the best of your knowledge. We do not reveal who sent it.',
  titles: {
    offer: 'Report offer',
    company: 'Report company',
    candidate: 'Report profile',
    message: 'Report message',
  },
  fields: {
    reason: 'What is wrong?',
    details: 'Details',
    reporterName: 'Your name',
    reporterEmail: 'Your email address',
  },
};
