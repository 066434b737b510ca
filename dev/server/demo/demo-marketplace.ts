import type { Role } from '@fach/domain/accounts/account-schemas';
import type { ApplicationStatus } from '@fach/domain/applications/application-status';
import { subtractDuration } from '@fach/domain/dates/durations';
import type { Locale } from '@fach/domain/locales/locales';
import type { LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { chooseRole } from '@fach/server/features/accounts/choose-role';
import { createSession } from '@fach/server/features/sign-in/create-session';

export const DEMO_EMAILS = {
  tradesperson: 'marek.sowa@example.com',
  polishCompany: 'odra.stal@example.com',
  germanCompany: 'uckermark.rohrbau@example.com',
};

export interface DemoUser {
  id: string;
  role: Role;
  email: string;
  locale: Locale;
}

export interface DemoTradesperson extends DemoUser {
  trades: string[];
}

export interface DemoCompany extends DemoUser {
  trades: string[];
  region: string;
  cities: string[];
}

export interface DemoOffer {
  id: string;
  trade: string;
  company: DemoCompany;
  ageHours: number;
}

export interface DemoApplication {
  id: string;
  offer: DemoOffer;
  tradesperson: DemoTradesperson;
  status: ApplicationStatus;
}

export interface DemoMarketplace {
  companies: DemoCompany[];
  tradespeople: DemoTradesperson[];
  offers: DemoOffer[];
  applications: DemoApplication[];
}

/** Picks items in turn, so that the demo data is varied and the same on every machine. */
export function pickItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

export function setClockHoursAgo({ clock }: LocalDependencies, hours: number): void {
  clock.setNow(subtractDuration(new Date(), { hours }));
}

export async function createDemoUser(dependencies: LocalDependencies, user: Omit<DemoUser, 'id'>): Promise<DemoUser> {
  const session = await createSession(dependencies, user);
  await chooseRole(dependencies, session.user.id, user.role);
  return { ...user, id: session.user.id };
}
