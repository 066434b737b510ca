import type { Locale } from '@fach/domain/locales/locales';
import type { Page } from 'playwright-core';

export interface SceneContext {
  page: Page;
  locale: Locale;
  /** Returns the items of an API list, as the scene's user. */
  listItems: <Item = { id: string }>(path: string) => Promise<[Item, ...Item[]]>;
}

/** One screenshot. */
export interface Scene {
  name: string;
  /** The account to sign in as; an unknown address gives a new account. */
  email?: string;
  /** The path to load first; the default is the user's home screen. */
  path?: string;
  /** Leads from `path` to the state to capture. */
  arrange?: (context: SceneContext) => Promise<unknown>;
}
