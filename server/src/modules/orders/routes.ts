import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {ApiError} from '../../errors';
import {idParamsSchema} from '../../schemas/common';
import {listOrders} from './listOrders';
import {orderSchema} from './recordSchemas';
import {findOrders} from './repository';
import {orderPageSchema, orderQuerySchema} from './schemas';

export const orderRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/orders',
    {
      schema: {
        summary: 'List orders, newest first, with their customers',
        querystring: orderQuerySchema,
        response: {200: orderPageSchema},
      },
    },
    ({user, query}) =>
      app.database.runAsMember(user, 'snapshot', transaction =>
        listOrders(transaction, query),
      ),
  );

  app.get(
    '/orders/:id',
    {
      schema: {
        summary: 'Get an order',
        params: idParamsSchema,
        response: {200: orderSchema},
      },
    },
    async ({user, params: {id}}) => {
      const [order] = await app.database.runAsMember(
        user,
        'read',
        transaction => findOrders(transaction, [id]),
      );
      if (!order) {
        throw new ApiError(
          404,
          'order_not_found',
          `Order ${id} does not exist.`,
        );
      }
      return order;
    },
  );
};
