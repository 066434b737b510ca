export const verifications = {
  title: 'Verification',
  request: 'Request verification',
  registerNumber: 'Register number',
  hintWithTaxId: 'We use your tax ID, {{taxId}}. A KRS, REGON, HRB or FN number helps us find you.',
  hintWithoutTaxId: 'KRS, REGON, HRB with its court, or FN. Or add the tax ID to your company profile.',
  rejection: 'We could not verify your company: {{reason}}',
  statuses: {
    unverified: 'Get the badge and reach more candidates',
    pending: 'We are checking your request',
    rejected: 'We could not verify your company',
    verified: 'Your company is verified',
  },
  messages: {
    pending:
      'We will contact your company through details that we find ourselves, and email you the result. Changing the name or tax ID cancels the request.',
    verified: 'The badge appears on your offers and your company page. Changing the name or tax ID removes it.',
  },
  badge: { title: 'A badge on every offer', text: 'Tradespeople see that your company is real.' },
  reach: {
    title: 'More candidates',
    text: 'Some profiles are visible only to verified companies, and you can open more a day.',
  },
  process: {
    title: 'We contact your company',
    text: 'We use contact details from a public register or another independent source.',
  },
};
