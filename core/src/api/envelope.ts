import * as z from 'zod';

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** The path of the input at fault, such as `exercises.0.name`. */
    field: z.string().optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReply>;

export const cursorQuery = z.object({ cursor: z.string().max(200).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** The `response` of a route that answers 204. */
export const noContent = { 204: z.undefined().describe('Done') };
