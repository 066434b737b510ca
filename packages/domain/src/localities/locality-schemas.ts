import { z } from 'zod';
import { withErrorCode } from '../errors/field-errors.ts';
import { acceptNumericText } from '../query-parameters/query-parameter-schemas.ts';
import { requireTogether } from '../query-parameters/require-together.ts';
import { createTextSchema } from '../text/text-schemas.ts';

/** A GeoNames id. */
export const localityIdSchema = z.int32().positive();

export const localityParamsSchema = z.object({ id: acceptNumericText(localityIdSchema) });

export const localitySchema = z.object({
  id: localityIdSchema,
  name: z.string(),
  region: z.string(),
  /** Present only in a suggestion that has the same name and region as another locality. */
  nearbyTown: z.string().optional(),
});
export type Locality = z.infer<typeof localitySchema>;

/** WGS 84 degrees. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

export const localityQuerySchema = z
  .object({
    searchText: createTextSchema(0),
    latitude: acceptNumericText(z.number().min(-90).max(90)),
    longitude: acceptNumericText(z.number().min(-180).max(180)),
  })
  .partial()
  .check(requireTogether('latitude', 'longitude'))
  .refine(
    ({ searchText, latitude, longitude }) => (searchText ?? latitude ?? longitude) !== undefined,
    withErrorCode('required', 'searchText'),
  );
