import { z } from 'zod';
import { acceptNumericText } from '../query-parameters/query-parameter-schemas.ts';
import { requireTogether } from '../query-parameters/require-together.ts';
import { localityIdSchema } from './locality-schemas.ts';

export const MAX_RADIUS_KM = 200;

export const radiusKmSchema = z.number().min(0).max(MAX_RADIUS_KM);

/** The filter's two query parameters. */
export const radiusFilterSchema = z
  .object({
    localityId: acceptNumericText(localityIdSchema),
    radiusKm: acceptNumericText(radiusKmSchema),
  })
  .partial();
export type RadiusFilter = z.infer<typeof radiusFilterSchema>;

export const checkRadiusFilter = requireTogether('localityId', 'radiusKm');
