import {EventEmitter, once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

interface ReceivedMail {
  recipients: string[];
  source: string;
}

/** Starts a real SMTP server on a free loopback port. */
export async function startSmtpServer() {
  const inbox = new EventEmitter();
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({address}) => address);
      text(stream).then(source => {
        inbox.emit('mail', {recipients, source});
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    /** Resolves with the next mail that arrives after this call. */
    async waitForMail(): Promise<ReceivedMail> {
      const [mail] = await once(inbox, 'mail');
      return mail;
    },
    close: () => new Promise<void>(resolve => server.close(resolve)),
  };
}
