import { z } from 'zod';

/** Lower-cased like the ids that PostgreSQL returns, so that equal ids are equal strings. */
export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });
