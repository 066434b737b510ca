import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useIdParameter } from './use-id-parameter.ts';

/** A shared link has the path of the offer's public page, `/jobs/{id}`. */
export function OfferLinkRedirect(): ReactNode {
  return <Redirect href={`/offers/${useIdParameter()}`} />;
}
