import type { AccountTables } from '../features/accounts/account-tables.ts';
import type { ApplicationTables } from '../features/applications/application-tables.ts';
import type { BlockTables } from '../features/blocks/block-tables.ts';
import type { CompanyTables } from '../features/companies/company-tables.ts';
import type { OfferTables } from '../features/offers/offer-tables.ts';
import type { ProfileTables } from '../features/profiles/profile-tables.ts';
import type { SignInTables } from '../features/sign-in/sign-in-tables.ts';
import type { RateLimitTables } from '../http/rate-limit-tables.ts';

export interface Tables
  extends
    AccountTables,
    ApplicationTables,
    BlockTables,
    CompanyTables,
    OfferTables,
    ProfileTables,
    RateLimitTables,
    SignInTables {}
