import { idSchema } from '@fach/domain/ids/id-schemas';
import { createContext } from 'react';
import { z } from 'zod';

/** An action that needs a tradesperson's account. The sign-in route takes a visitor's as its query parameters. */
export const offerActionSchema = z.object({ offerId: idSchema, type: z.enum(['apply', 'save']) });
export type OfferAction = z.infer<typeof offerActionSchema>;

export const DeferOfferActionContext = createContext<(action: OfferAction | undefined) => void>(() => undefined);
