import { accounts } from './accounts.ts';
import { applications } from './applications.ts';
import { common } from './common.ts';
import { companies } from './companies.ts';
import { errors } from './errors.ts';
import { offerSearch } from './offer-search.ts';
import { offers } from './offers.ts';
import { profiles } from './profiles.ts';
import { signIn } from './sign-in.ts';

export const en = {
  accounts,
  applications,
  common,
  companies,
  errors,
  offerSearch,
  offers,
  profiles,
  signIn,
};
