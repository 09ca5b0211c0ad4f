import type {FastifyInstance, InjectOptions} from 'fastify';
import type {RequestHandler} from '../../dev/adapters/fakeHttpTransport';
import {createDemoShop} from '../../dev/demoShop/createDemoShop';
import {sendRequest} from '../../dev/shop/api';
import {TEST_LOGINS, TEST_PASSWORD} from '../../dev/testLogins';

/** Creates the demo shop through the API, unless its owner can already sign in. */
export async function seedDemoShop(app: FastifyInstance): Promise<void> {
  const handleRequest: RequestHandler = async request => {
    const {statusCode, body} = await app.inject(request as InjectOptions);
    return {status: statusCode, body};
  };
  const signIn = await sendRequest(handleRequest, {
    method: 'POST',
    url: '/auth/signin',
    body: {email: TEST_LOGINS.owner.email, password: TEST_PASSWORD},
  });
  if (signIn.status !== 200) {
    await createDemoShop(handleRequest);
  }
}
