import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {idSchema} from '../../schemas/common';
import {listDeviceSyncs, registerDevice} from './repository';

const deviceSyncSchema = z
  .object({
    deviceCode: z.string(),
    branchId: z.string(),
    memberId: z.string(),
    lastSyncedAt: z.string(),
  })
  .meta({id: 'DeviceSync'});

export const deviceRoutes: FastifyPluginAsyncZod = async app => {
  const {database} = app;

  app.put(
    '/devices/:installationId',
    {
      schema: {
        summary: "Get an installation's code for order numbers",
        params: z.object({installationId: idSchema}),
        response: {200: z.object({deviceCode: z.string()})},
      },
    },
    request =>
      database.runAsMember(request.user, 'read', async transaction => ({
        deviceCode: await registerDevice(
          transaction,
          request.params.installationId,
        ),
      })),
  );

  app.get(
    '/devices',
    {
      schema: {
        summary: 'List when each phone last synced each branch, latest first',
        response: {200: z.object({devices: z.array(deviceSyncSchema)})},
      },
    },
    async request => ({
      devices: await database.runAsOwner(request.user, 'read', listDeviceSyncs),
    }),
  );
};
