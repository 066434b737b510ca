import { z } from 'zod';

export const PAGE_SIZE = 20;

export const pageQuerySchema = z.object({ cursor: z.string().max(200).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
