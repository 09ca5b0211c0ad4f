import {validateTemplateBody} from '@kilau/domain';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {templateSchema} from '../../schemas/business';
import {idParamsSchema, withValidator} from '../../schemas/common';
import {listTemplates, updateTemplate} from './repository';

export const templateRoutes: FastifyPluginAsyncZod = async app => {
  const {database} = app;

  app.get(
    '/templates',
    {
      schema: {
        summary: 'List the message templates, one for each status',
        response: {200: z.object({templates: z.array(templateSchema)})},
      },
    },
    request =>
      database.runAsMember(request.user, 'read', async transaction => ({
        templates: await listTemplates(transaction),
      })),
  );

  app.patch(
    '/templates/:id',
    {
      schema: {
        summary: 'Change a message template',
        params: idParamsSchema,
        body: z
          .object({
            body: withValidator(z.string().trim(), validateTemplateBody),
            enabled: z.boolean(),
          })
          .partial(),
        response: {200: templateSchema},
      },
    },
    request =>
      database.runAsOwner(request.user, 'write', transaction =>
        updateTemplate(transaction, request.params.id, request.body),
      ),
  );
};
