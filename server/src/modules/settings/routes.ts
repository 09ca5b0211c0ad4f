import {
  LANGUAGES,
  LIMITS,
  ROUNDING_MODES,
  validateRequiredText,
  validateRoundingMultiple,
} from '@kilau/domain';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {businessSchema} from '../../schemas/business';
import {createTextSchema, withValidator} from '../../schemas/common';
import {nameSchema} from '../../schemas/fields';
import {getBusiness, updateBusiness} from '../businesses/repository';
import {translateDefaultTemplates} from '../templates/repository';

const fragranceSchema = withValidator(z.string().trim(), text =>
  validateRequiredText(text, LIMITS.labelLength),
);

const settingsSchema = z.object({
  name: nameSchema,
  language: z.enum(LANGUAGES),
  roundingMode: z.enum(ROUNDING_MODES),
  roundingMultiple: withValidator(z.number(), validateRoundingMultiple),
  receiptHeader: createTextSchema(LIMITS.noteLength),
  receiptFooter: createTextSchema(LIMITS.noteLength),
  fragrances: z
    .array(fragranceSchema)
    .max(LIMITS.fragranceCount)
    .overwrite(names => [...new Set(names)]),
  employeesCanCorrectOrders: z.boolean(),
});

export const settingsRoutes: FastifyPluginAsyncZod = async app => {
  const {database} = app;

  app.get(
    '/settings',
    {
      schema: {
        summary: "Get the business's settings",
        response: {200: businessSchema},
      },
    },
    request => database.runAsOwner(request.user, 'read', getBusiness),
  );

  app.patch(
    '/settings',
    {
      schema: {
        summary: "Change the business's settings",
        body: settingsSchema.partial(),
        response: {200: businessSchema},
      },
    },
    request =>
      database.runAsOwner(request.user, 'write', async transaction => {
        const previous = await getBusiness(transaction);
        const business = await updateBusiness(transaction, request.body);
        if (business.language !== previous.language) {
          await translateDefaultTemplates(
            transaction,
            previous.language,
            business.language,
          );
        }
        return business;
      }),
  );
};
