import {describe, expect, it, onTestFinished} from 'vitest';
import {createSmtpMailer} from '../src/mail/mailer';
import {
  buildAppForTest,
  createApiClient,
  createUser,
  queryAsTableOwner,
} from './support';
import {startSmtpServer} from './support/smtpServer';

const NEW_PASSWORD = 'a new password';

async function setUp() {
  const smtpServer = await startSmtpServer();
  onTestFinished(() => smtpServer.close());
  const app = await buildAppForTest({
    mailer: createSmtpMailer(smtpServer.url, 'kilau@example.test'),
  });
  const guest = createApiClient(app);
  const user = await createUser(app);

  async function requestMail(language?: string) {
    const mail = smtpServer.waitForMail();
    await guest.post('/auth/password-reset', {email: user.email, language});
    return mail;
  }
  async function requestCode() {
    return /^\d{8}(?=\r?$)/m.exec((await requestMail()).source)?.[0];
  }
  const confirmReset = (code: string | undefined, email = user.email) =>
    guest.post('/auth/password-reset/confirm', {
      email,
      code,
      password: NEW_PASSWORD,
    });

  return {app, guest, user, requestMail, requestCode, confirmReset};
}

describe('requesting a password reset', () => {
  it("mails the account's address", async () => {
    const {user, requestMail} = await setUp();

    expect((await requestMail()).recipients).toEqual([user.email]);
  });

  it('writes in the requested language', async () => {
    const {requestMail} = await setUp();

    expect((await requestMail('id')).source).toContain(
      'Subject: Kode atur ulang kata sandi Kilau',
    );
  });

  it('does not reveal whether the address has an account', async () => {
    const {guest, user} = await setUp();

    const known = await guest.post('/auth/password-reset', {email: user.email});
    const unknown = await guest.post('/auth/password-reset', {
      email: `not-${user.email}`,
    });

    expect([known.statusCode, unknown.statusCode]).toEqual([204, 204]);
  });

  it('does not reveal an account when delivery fails', async () => {
    const app = await buildAppForTest({
      environment: {LOG_LEVEL: 'silent'},
      mailer: {sendMail: () => Promise.reject(new Error('Mailbox is full'))},
    });
    const user = await createUser(app);

    const response = await user.post('/auth/password-reset', {
      email: user.email,
    });

    expect(response.statusCode).toBe(204);
  });

  it('says so when the server has no mailer', async () => {
    const app = await buildAppForTest({environment: {LOG_LEVEL: 'silent'}});

    const response = await createApiClient(app).post('/auth/password-reset', {
      email: 'a@example.test',
    });

    expect(response.json().code).toBe('mail_unavailable');
  });
});

describe('confirming a password reset', () => {
  it('lets the user sign in with the new password', async () => {
    const {guest, user, requestCode, confirmReset} = await setUp();
    await confirmReset(await requestCode());

    const response = await guest.post('/auth/signin', {
      email: user.email,
      password: NEW_PASSWORD,
    });

    expect(response.statusCode).toBe(200);
  });

  it('ends the earlier sessions', async () => {
    const {user, requestCode, confirmReset} = await setUp();

    await confirmReset(await requestCode());

    expect((await user.get('/me')).statusCode).toBe(401);
  });

  it('refuses a used code', async () => {
    const {requestCode, confirmReset} = await setUp();
    const code = await requestCode();
    await confirmReset(code);

    expect((await confirmReset(code)).json().code).toBe('invalid_reset_code');
  });

  it('refuses an expired code', async () => {
    const {user, requestCode, confirmReset} = await setUp();
    const code = await requestCode();
    await queryAsTableOwner(
      user,
      'UPDATE password_resets SET expires_at = now() WHERE user_id = $1',
      [user.identity.userId],
    );

    expect((await confirmReset(code)).json().code).toBe('invalid_reset_code');
  });

  it("refuses another account's code", async () => {
    const {app, requestCode, confirmReset} = await setUp();
    const otherUser = await createUser(app);

    const response = await confirmReset(await requestCode(), otherUser.email);

    expect(response.json().code).toBe('invalid_reset_code');
  });

  it('refuses the right code after 10 wrong ones', async () => {
    const {requestCode, confirmReset} = await setUp();
    const code = await requestCode();
    await Promise.all(Array.from({length: 10}, () => confirmReset('0')));

    expect((await confirmReset(code)).json().code).toBe('too_many_attempts');
  });
});
