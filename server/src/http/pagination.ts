import { z } from '@hono/zod-openapi';

export interface Page<Item> {
  items: Item[];
  /** The `cursor` query parameter of the next page, or null on the last page. */
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Builds a keyset page from the rows of a query that ran with `LIMIT pageSize + 1`. */
export function createPage<Item>(
  rows: Item[],
  pageSize: number,
  getCursor: (lastItem: Item) => string,
): Page<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > pageSize ? getCursor(lastItem) : null };
}

export function formatTimeCursor(time: Date, id: string): string {
  return `${time.getTime()}_${id}`;
}

/** Parses the result of `formatTimeCursor`, for a list that is ordered by a time and a UUID. */
export const TimeCursorSchema = z
  .string()
  .regex(/^[0-9]{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/)
  .transform((cursor) => ({ time: new Date(parseInt(cursor, 10)), id: cursor.slice(-36) }));
export type TimeCursor = z.infer<typeof TimeCursorSchema>;

export const TimeCursorQuerySchema = z.object({ cursor: TimeCursorSchema.optional() });
