import { createContext } from 'react';

/** What a visitor tried to do before sign-in. */
export interface OfferAction {
  offerId: string;
  type: 'apply' | 'save';
}

export const SetPendingOfferActionContext = createContext<(action: OfferAction | undefined) => void>(() => undefined);
