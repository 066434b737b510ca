import { accounts } from './accounts.ts';
import { applications } from './applications.ts';
import { blocks } from './blocks.ts';
import { candidates } from './candidates.ts';
import { common } from './common.ts';
import { companies } from './companies.ts';
import { cv } from './cv.ts';
import { documents } from './documents.ts';
import { entries } from './entries.ts';
import { errors } from './errors.ts';
import { invitations } from './invitations.ts';
import { jobAlerts } from './job-alerts.ts';
import { localities } from './localities.ts';
import { messages } from './messages.ts';
import { notifications } from './notifications.ts';
import { offerSearch } from './offer-search.ts';
import { offers } from './offers.ts';
import { profiles } from './profiles.ts';
import { qualifications } from './qualifications.ts';
import { reports } from './reports.ts';
import { savedOffers } from './saved-offers.ts';
import { signIn } from './sign-in.ts';
import { verifications } from './verifications.ts';

export const en = {
  accounts,
  applications,
  blocks,
  candidates,
  common,
  companies,
  cv,
  documents,
  entries,
  errors,
  invitations,
  jobAlerts,
  localities,
  messages,
  notifications,
  offerSearch,
  offers,
  profiles,
  qualifications,
  reports,
  savedOffers,
  signIn,
  verifications,
};
