import {
  describeValidationError,
  validateText,
  type ValidationResult,
} from '@kilau/domain';
import {z} from 'zod';
import {ERROR_CODES} from '../errors';

/** Lower case, so that an id compares equal to what PostgreSQL returns. */
export const idSchema = z.guid().toLowerCase();
/** An optional id in a query string, where `branchId=` is the same as none. */
export const idFilterSchema = idSchema
  .or(z.literal(''))
  .transform(id => id || undefined)
  .optional();

export const idParamsSchema = z.object({id: idSchema});
export const noContentSchema = z.undefined().describe('No content');

/** Adds one of the domain's validators to `schema`. */
export function withValidator<Schema extends z.ZodType>(
  schema: Schema,
  validate: (value: z.output<Schema>) => ValidationResult,
): Schema {
  return schema.superRefine((value, context) => {
    const error = validate(value);
    if (error) {
      context.addIssue(describeValidationError(error));
    }
  });
}

/** Trimmed text of at most `maxLength` characters. */
export function createTextSchema(maxLength: number) {
  return withValidator(z.string().trim(), text =>
    validateText(text, maxLength),
  );
}

const errorCodeSchema = z.enum(ERROR_CODES).meta({id: 'ErrorCode'});

export const errorSchema = z
  .object({statusCode: z.int(), code: errorCodeSchema, message: z.string()})
  .meta({id: 'ApiError', description: 'An error'});
