export const invitations = {
  title: 'Invitations',
  description: '{{city}} · The company invites you to apply.',
  decline: 'Decline',
  declineTitle: 'Decline this invitation?',
  declineMessage: 'The company will see that you declined.',
  inviteToApply: 'Invite to apply',
  chooseOffer: 'Choose an offer',
  invite: 'Invite',
  alreadyApplied: 'This person has already applied to this offer.',
  invitedAt: 'Invited: {{age}}',
  findCandidates: 'Find candidates',
  statuses: { pending: 'Invited, no answer yet', applied: 'Applied', declined: 'Declined', expired: 'Not answered' },
  noOffers: {
    title: 'You have no open offer',
    message: 'Publish an offer, and then invite people to it.',
    action: 'New offer',
  },
  empty: {
    title: 'No invitations yet',
    message: 'Open a candidate’s profile to invite them to this offer.',
  },
};
