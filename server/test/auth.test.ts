import {randomUUID} from 'node:crypto';
import pg from 'pg';
import {afterAll, describe, expect, it, onTestFinished} from 'vitest';
import {hashSecret} from '../src/modules/auth/secrets';
import {
  buildAppForTest,
  buildTestApp,
  createApiClient,
  createUser,
  queryAsTableOwner,
  waitUntilBlocking,
  type TestUser,
} from './support';

const app = await buildTestApp();
const guest = createApiClient(app);
afterAll(() => app.close());

const signIn = (email: string, password: string) =>
  guest.post('/auth/signin', {email, password});
const refresh = (refreshToken: string) =>
  guest.post('/auth/refresh', {refreshToken});

function failSignIn(user: TestUser, attemptCount: number) {
  return Promise.all(
    Array.from({length: attemptCount}, () => signIn(user.email, 'incorrect')),
  );
}

describe('sign-up', () => {
  it('creates a user who has no member', async () => {
    const user = await createUser(app, 'Dewi');

    const response = await user.get('/me');

    expect(response.json()).toEqual({
      user: {id: user.identity.userId, email: user.email, displayName: 'Dewi'},
      member: null,
      isDeactivated: false,
    });
  });

  it('refuses an email that differs from a taken one only in case', async () => {
    const user = await createUser(app);

    const response = await guest.post('/auth/signup', {
      email: user.email.toUpperCase(),
      password: 'long enough',
      displayName: 'Dewi',
    });

    expect(response.json()).toMatchObject({
      statusCode: 409,
      code: 'email_taken',
    });
  });

  it('names the limit when the password is too short', async () => {
    const response = await guest.post('/auth/signup', {
      email: `${randomUUID()}@example.test`,
      password: 'short',
      displayName: 'Dewi',
    });

    expect(response.json()).toEqual({
      statusCode: 400,
      code: 'invalid_request',
      message: 'body/password password_too_short (min 8)',
    });
  });

  it('stores the password as an Argon2id hash', async () => {
    const user = await createUser(app);

    const {rows} = await queryAsTableOwner(
      user,
      'SELECT password_hash FROM users WHERE email = $1',
      [user.email],
    );

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });
});

describe('sign-in', () => {
  it('returns an access token for the user', async () => {
    const user = await createUser(app);

    const {accessToken} = (await signIn(user.email, user.password)).json();

    const response = await createApiClient(app, accessToken).get('/me');
    expect(response.json().user.email).toBe(user.email);
  });

  it('answers an unknown email exactly like a wrong password', async () => {
    const user = await createUser(app);

    const wrongPassword = await signIn(user.email, 'incorrect');
    const unknownEmail = await signIn('nobody@example.test', 'incorrect');

    expect(wrongPassword.json().code).toBe('invalid_credentials');
    expect(unknownEmail.json()).toEqual(wrongPassword.json());
  });

  it('verifies only 10 of 15 parallel guesses', async () => {
    const responses = await failSignIn(await createUser(app), 15);

    expect(responses.filter(({statusCode}) => statusCode === 401)).toHaveLength(
      10,
    );
  });

  it('refuses the right password on another instance after 10 failures', async () => {
    const user = await createUser(app);
    await failSignIn(user, 10);
    const otherInstance = createApiClient(await buildAppForTest({}));

    const response = await otherInstance.post('/auth/signin', {
      email: user.email,
      password: user.password,
    });

    expect(response.json()).toMatchObject({
      statusCode: 429,
      code: 'too_many_attempts',
    });
  });

  it('resets the failure count after a success', async () => {
    const user = await createUser(app);
    await failSignIn(user, 9);
    await signIn(user.email, user.password);
    await failSignIn(user, 9);

    const response = await signIn(user.email, user.password);

    expect(response.statusCode).toBe(200);
  });

  it('accepts the password again when the 15 minutes have passed', async () => {
    const user = await createUser(app);
    await failSignIn(user, 10);
    await queryAsTableOwner(
      user,
      `UPDATE attempt_counters SET expires_at = expires_at - interval '15 minutes'
       WHERE key_hash = $1`,
      [hashSecret(`password:${user.email}`)],
    );

    const response = await signIn(user.email, user.password);

    expect(response.statusCode).toBe(200);
  });

  it('refuses a password that is replaced while it is being verified', async () => {
    const user = await createUser(app);
    const reset = new pg.Client(app.config.databaseUrl);
    await reset.connect();
    onTestFinished(() => reset.end());
    await reset.query('BEGIN');
    await reset.query("UPDATE users SET password_hash = '' WHERE email = $1", [
      user.email,
    ]);
    const response = signIn(user.email, user.password);
    await waitUntilBlocking(reset);

    await reset.query('COMMIT');

    expect((await response).statusCode).toBe(401);
  });

  it('limits the requests of one IP address across accounts', async () => {
    const client = createApiClient(
      await buildAppForTest({environment: {IP_RATE_LIMIT: '1'}}),
    );
    await client.post('/auth/signin', {email: 'a@example.test', password: 'x'});

    const response = await client.post('/auth/signin', {
      email: 'b@example.test',
      password: 'x',
    });

    expect(response.json()).toMatchObject({
      statusCode: 429,
      code: 'rate_limited',
    });
  });
});

describe('refresh', () => {
  it('accepts the previous token again when the response was lost', async () => {
    const user = await createUser(app);
    await refresh(user.refreshToken);

    const response = await refresh(user.refreshToken);

    expect(response.statusCode).toBe(200);
  });

  it('accepts the first successor after a duplicate request issued a second', async () => {
    const user = await createUser(app);
    const successor = (await refresh(user.refreshToken)).json().refreshToken;
    await refresh(user.refreshToken);

    const response = await refresh(successor);

    expect(response.statusCode).toBe(200);
  });

  it('refuses the previous token once its successor was used', async () => {
    const user = await createUser(app);
    await refresh((await refresh(user.refreshToken)).json().refreshToken);

    const response = await refresh(user.refreshToken);

    expect(response.json()).toMatchObject({
      statusCode: 401,
      code: 'unauthorized',
    });
  });

  it('refuses the token of an expired session', async () => {
    const user = await createUser(app);
    await queryAsTableOwner(
      user,
      'UPDATE sessions SET expires_at = now() WHERE id = $1',
      [user.identity.sessionId],
    );

    const response = await refresh(user.refreshToken);

    expect(response.statusCode).toBe(401);
  });

  it('does not store the token itself', async () => {
    const user = await createUser(app);

    const {rows} = await queryAsTableOwner(
      user,
      'SELECT * FROM refresh_tokens',
    );

    expect(JSON.stringify(rows)).not.toContain(user.refreshToken);
  });
});

describe('sign-out', () => {
  it('revokes the refresh token', async () => {
    const user = await createUser(app);

    await guest.post('/auth/signout', {refreshToken: user.refreshToken});

    expect((await refresh(user.refreshToken)).statusCode).toBe(401);
  });

  it('revokes the access token', async () => {
    const user = await createUser(app);

    await guest.post('/auth/signout', {refreshToken: user.refreshToken});

    expect((await user.get('/me')).statusCode).toBe(401);
  });
});

describe('access token', () => {
  it('is refused after it expires', async () => {
    const {userId, sessionId} = (await createUser(app)).identity;
    const accessToken = app.jwt.sign(
      {userId, sessionId},
      {clockTimestamp: 1_000, expiresIn: '1h'},
    );

    const response = await createApiClient(app, accessToken).get('/me');

    expect(response.json()).toMatchObject({
      statusCode: 401,
      code: 'unauthorized',
    });
  });

  it('is refused when another secret signed it', async () => {
    const user = await createUser(app);
    const otherApp = await buildAppForTest({
      environment: {JWT_SECRET: 'x'.repeat(32)},
    });

    const response = await createApiClient(otherApp, user.accessToken).get(
      '/me',
    );

    expect(response.statusCode).toBe(401);
  });
});
