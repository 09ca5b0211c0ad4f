import type {Member} from '@kilau/domain';
import {createTestId} from '@kilau/domain/testing';

import type {RequestHandler} from '../adapters/fakeHttpTransport';
import {TEST_PASSWORD} from '../testLogins';
import {requestBody, sendRequest, type ApiRequest} from './api';

interface Tokens {
  accessToken: string;
  refreshToken: string;
}

interface Identity {
  user: {id: string; email: string; displayName: string};
  member:
    | (Pick<Member, 'id' | 'role' | 'branchId' | 'displayName'> & {
        businessId: string;
      })
    | null;
  isDeactivated: boolean;
}

export interface AccountFields {
  displayName?: string;
  /** Unique by default. */
  email?: string;
}

export async function signUp(
  handleRequest: RequestHandler,
  {
    displayName = 'Ratna Dewi',
    email = `${createTestId().slice(0, 13)}@example.com`,
  }: AccountFields = {},
) {
  const credentials = {email, password: TEST_PASSWORD};
  const tokens = await requestBody<Tokens>(handleRequest, {
    method: 'POST',
    url: '/auth/signup',
    body: {...credentials, displayName},
  });
  const {accessToken} = tokens;
  return {
    ...credentials,
    displayName,
    tokens,

    /** Returns the response, whatever its status. */
    send: (method: ApiRequest['method'], url: string, body?: object) =>
      sendRequest(handleRequest, {method, url, body, accessToken}),

    /** Returns the response body, and throws unless the request succeeds. */
    request: <Body>(method: ApiRequest['method'], url: string, body?: object) =>
      requestBody<Body>(handleRequest, {method, url, body, accessToken}),

    /** Signs in again, as another phone would. */
    async createSession() {
      const sessionTokens = await requestBody<Tokens>(handleRequest, {
        method: 'POST',
        url: '/auth/signin',
        body: credentials,
      });
      const identity = await requestBody<Identity>(handleRequest, {
        method: 'GET',
        url: '/me',
        accessToken: sessionTokens.accessToken,
      });
      return {...identity, tokens: sessionTokens};
    },
  };
}

export type Account = Awaited<ReturnType<typeof signUp>>;

export type MemberAccount = Account & {memberId: string};
