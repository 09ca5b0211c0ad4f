import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import type {Language} from '@kilau/domain';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {renderMessagePage, renderOrderPage} from './render';
import {findTrackedOrder} from './repository';

const TRACKING_TOKEN_PATTERN = /^[0-9a-f]{32}$/;
/** Subsets of the app's typeface: ASCII and the punctuation that the page uses. */
const FONT_FILE_NAMES = [
  'PlusJakartaSans-Regular.woff2',
  'PlusJakartaSans-Bold.woff2',
] as const;

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; img-src data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  'x-robots-tag': 'noindex, nofollow',
};

const pageSchema = {content: {'text/html': {schema: z.string()}}};

export const trackingRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/t/:trackingToken',
    {
      config: {isPublic: true, rateLimit: {}},
      schema: {
        summary: "The customer's tracking page",
        params: z.object({trackingToken: z.string()}),
        response: {200: pageSchema, 404: pageSchema},
      },
      errorHandler: sendErrorPage,
    },
    async (request, reply) => {
      const trackingToken = request.params.trackingToken.toLowerCase();
      const order = TRACKING_TOKEN_PATTERN.test(trackingToken)
        ? await app.database.runAsGuest(transaction =>
            findTrackedOrder(transaction, trackingToken),
          )
        : null;
      void reply.headers(PAGE_HEADERS);
      return order
        ? renderOrderPage(order)
        : reply
            .status(404)
            .send(renderMessagePage('notFound', getBrowserLanguage(request)));
    },
  );

  app.get(
    '/t/fonts/:fileName',
    {
      config: {isPublic: true},
      schema: {
        summary: 'A font of the tracking page',
        params: z.object({fileName: z.enum(FONT_FILE_NAMES)}),
      },
    },
    async (request, reply) => {
      const path = createRequire(import.meta.url).resolve(
        `#assets/${request.params.fileName}`,
      );
      return reply
        .type('font/woff2')
        .header('cache-control', 'public, max-age=2592000')
        .send(await readFile(path));
    },
  );
};

/** Without an order there is no business whose language would apply. */
function getBrowserLanguage(request: FastifyRequest): Language {
  return request.headers['accept-language']?.startsWith('id') ? 'id' : 'en';
}

function sendErrorPage(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const isRateLimited = error.statusCode === 429;
  if (!isRateLimited) {
    request.log.error({err: error}, 'Tracking page failed');
  }
  const messageName = isRateLimited ? 'rateLimited' : 'failed';
  void reply
    .status(isRateLimited ? 429 : 500)
    .headers(PAGE_HEADERS)
    .send(renderMessagePage(messageName, getBrowserLanguage(request)));
}
