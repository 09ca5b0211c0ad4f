import {
  SERVICE_ICON_NAMES,
  UNITS,
  validateEstimatedDays,
  validateQuantity,
  validateTurnaroundHours,
  validateUnitPrice,
} from '@kilau/domain';
import {z} from 'zod';
import {idSchema, withValidator} from '../../schemas/common';
import {nameSchema} from '../../schemas/fields';

const priceSchema = withValidator(z.number(), validateUnitPrice);

const branchPricesSchema = z
  .array(z.object({branchId: idSchema, price: priceSchema}))
  .refine(
    entries =>
      new Set(entries.map(entry => entry.branchId)).size === entries.length,
    'Each branchId may appear once',
  );

const serviceFieldsSchema = z.object({
  name: nameSchema,
  unit: z.enum(UNITS),
  price: priceSchema,
  branchPrices: branchPricesSchema,
  minimumQuantity: withValidator(z.number(), weight =>
    validateQuantity(weight, 'kg'),
  ).nullable(),
  estimatedDays: withValidator(z.number(), validateEstimatedDays),
  turnaroundHours: withValidator(
    z.number(),
    validateTurnaroundHours,
  ).nullable(),
  iconName: z.enum(SERVICE_ICON_NAMES),
  active: z.boolean(),
});

export const serviceChangesSchema = serviceFieldsSchema.partial();
export type ServiceChanges = z.output<typeof serviceChangesSchema>;

export const newServiceSchema = serviceFieldsSchema.partial({
  branchPrices: true,
  minimumQuantity: true,
  turnaroundHours: true,
  iconName: true,
  active: true,
});
export type NewService = z.output<typeof newServiceSchema>;
