import {z} from 'zod';

export const pageLimitSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(200)
  .default(50);

/** Year 0 is valid in ISO 8601 but not in PostgreSQL. */
export const queryDateSchema = z.iso
  .date()
  .refine(date => date >= '0001', 'The year must be at least 1');

/** The sort key of a page's last row. Lists are sorted newest first. */
export interface PagePosition {
  businessDate: string;
  timestamp: string;
  id: string;
}

const positionSchema = z.object({
  businessDate: queryDateSchema,
  timestamp: z.iso
    .datetime({precision: 3})
    .refine(timestamp => timestamp >= '0001', 'The year must be at least 1'),
  id: z.guid(),
});

export const pageCursorSchema = z
  .string()
  .transform(cursor => {
    const [businessDate, timestamp, id] = cursor.split('_');
    return {businessDate, timestamp, id};
  })
  .pipe(positionSchema);

/** The cursor after `rows`, or `null` when they do not fill a page. */
export function getNextCursor(
  rows: PagePosition[],
  limit: number,
): string | null {
  const lastRow = rows[limit - 1];
  return lastRow
    ? `${lastRow.businessDate}_${lastRow.timestamp}_${lastRow.id}`
    : null;
}
