import type {FastifyInstance, InjectOptions} from 'fastify';

/** Calls the application in process, with `accessToken` when there is one. */
export function createApiClient(app: FastifyInstance, accessToken?: string) {
  const send = (options: InjectOptions) =>
    app.inject({
      ...options,
      headers: {
        ...(accessToken && {authorization: `Bearer ${accessToken}`}),
        ...options.headers,
      },
    });
  const createMethod =
    (method: InjectOptions['method']) => (url: string, payload?: object) =>
      send({method, url, payload});

  return {
    send,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
