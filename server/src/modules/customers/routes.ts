import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {executeWrites} from '../../database/writes';
import {ApiError} from '../../errors';
import {customerSchema} from '../../schemas/business';
import {idParamsSchema} from '../../schemas/common';
import {buildCustomerUpdate, findCustomers} from './repository';

export const customerRoutes: FastifyPluginAsyncZod = async app => {
  app.delete(
    '/customers/:id',
    {
      schema: {
        summary: 'Delete a customer who has no orders, leaving a tombstone',
        params: idParamsSchema,
        response: {200: customerSchema},
      },
    },
    ({user, params: {id}}) =>
      app.database.runAsMember(user, 'write', async transaction => {
        const [customer] = await findCustomers(transaction, [id]);
        if (!customer) {
          throw new ApiError(
            404,
            'customer_not_found',
            `Customer ${id} does not exist.`,
          );
        }
        if (customer.hasOrders) {
          throw new ApiError(
            409,
            'customer_has_orders',
            `Customer ${id} has orders and can only be archived.`,
          );
        }
        const tombstone = {
          ...customer,
          version: transaction.version,
          deleted: true,
          updatedAt: new Date().toISOString(),
        };
        await executeWrites(transaction, [buildCustomerUpdate([tombstone])]);
        return tombstone;
      }),
  );
};
