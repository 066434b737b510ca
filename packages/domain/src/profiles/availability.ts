import { z } from 'zod';

export const availabilitySchema = z.enum(['available_now', 'available_from', 'not_available']);
export type Availability = z.infer<typeof availabilitySchema>;
