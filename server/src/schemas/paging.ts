import {isValidDate} from '@kilau/domain';
import {z} from 'zod';
import {idSchema} from './common';

export const pageLimitSchema = z.coerce
  .number()
  .int()
  .min(1)
  .max(200)
  .default(50);

export const queryDateSchema = z.iso
  .date()
  .refine(isValidDate, 'Expected a date from 1970 to 2999');

/** The sort key of a row in a list that is sorted newest first. */
const positionSchema = z.object({
  businessDate: z.iso.date(),
  timestamp: z.iso.datetime(),
  id: idSchema,
});
export type PagePosition = z.output<typeof positionSchema>;

export const pageCursorSchema = z
  .string()
  .transform((cursor): unknown => {
    const [businessDate, timestamp, id] = cursor.split('_');
    return {businessDate, timestamp, id};
  })
  .pipe(positionSchema);
