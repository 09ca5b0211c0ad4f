import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifyHelmet from '@fastify/helmet';
import fastifyRateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';
import {ApiError} from '../errors';

export const httpPlugin = fastifyPlugin(async app => {
  await app.register(fastifyHelmet);
  // Any origin is safe: the API uses bearer tokens and no cookies.
  await app.register(fastifyCors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Content-Disposition', 'Retry-After'],
    maxAge: 7_200,
  });
  await app.register(fastifyCompress, {
    encodings: ['gzip'],
    threshold: 4_096,
    globalDecompression: false,
  });
  // iOS would otherwise keep responses on disk, and reuse them.
  app.addHook('onRequest', async (_request, reply) => {
    void reply.header('cache-control', 'no-store');
  });
  // Many clients name a content type on every request, also on a PUT or DELETE
  // without a body, where Fastify would refuse the empty content.
  app.addHook('onRequest', async ({raw: {headers}}) => {
    if (!headers['transfer-encoding'] && !Number(headers['content-length'])) {
      delete headers['content-type'];
    }
  });
  // A route opts in with `config: {rateLimit: {}}`.
  await app.register(fastifyRateLimit, {
    global: false,
    max: app.config.ipRateLimit,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, {max, after}) =>
      new ApiError(
        429,
        'rate_limited',
        `The limit is ${max} requests per minute. Retry in ${after}.`,
      ),
  });
});
