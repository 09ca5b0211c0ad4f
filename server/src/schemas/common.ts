import {z} from 'zod';
import {ERROR_CODES} from '../errors';

/** Lower case, so that an id compares equal to what PostgreSQL returns. */
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({id: idSchema});
export const noContentSchema = z.undefined().describe('No content');

/** PostgreSQL stores neither U+0000 nor, in JSON, a lone surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Trimmed text of at most `maxLength` characters. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      text => !UNSTORABLE_CHARACTER.test(text),
      'Must not contain U+0000 or a lone surrogate',
    );
}

export const errorCodeSchema = z.enum(ERROR_CODES).meta({id: 'ErrorCode'});

export const errorSchema = z
  .object({statusCode: z.int(), code: errorCodeSchema, message: z.string()})
  .meta({id: 'ApiError', description: 'An error'});
