import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {EventHub} from './EventHub';

export const eventRoutes: FastifyPluginAsyncZod = async app => {
  const hub = new EventHub(app);
  app.addHook('preClose', () => hub.close());

  app.get(
    '/sync/events',
    {
      exposeHeadRoute: false,
      schema: {
        summary: 'Stream `changed` and `heartbeat` events',
        description:
          'The stream ends when the access token expires, the session ends or the member is deactivated.',
        response: {
          200: {
            description: 'Server-sent events',
            content: {'text/event-stream': {schema: z.string()}},
          },
        },
      },
    },
    async (request, reply) => {
      const identity = request.user;
      const {exp} = await request.jwtDecode<{exp: number}>();
      await hub.startListening();
      const member = await app.database.runAsMember(
        identity,
        'read',
        async transaction => transaction.member,
      );

      // A hijacked reply would lose the CORS and security headers.
      for (const [name, value = ''] of Object.entries(reply.getHeaders())) {
        reply.raw.setHeader(name, value);
      }
      reply.hijack();
      hub.openStream(reply.raw, {identity, member, expiryTime: exp * 1000});
    },
  );
};
