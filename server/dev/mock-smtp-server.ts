import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

/** A loopback SMTP server that keeps what it receives, and refuses addresses under `.invalid`. */
export class MockSmtpServer {
  private readonly latestTextByRecipient = new Map<string, string>();
  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) => {
      callback(address.endsWith('.invalid') ? new Error(`no mailbox for ${address}`) : null);
    },
    onData: (stream, session, callback) => {
      simpleParser(stream).then((mail) => {
        this.latestTextByRecipient.set(session.envelope.rcptTo[0].address, mail.text ?? '');
        callback();
      }, callback);
    },
  });

  /** Returns the value for `SMTP_URL`. */
  async start(): Promise<string> {
    const listener = this.server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }

  getLatestCode(recipient: string): string {
    const code = this.latestTextByRecipient.get(recipient)?.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`no sign-in code was mailed to ${recipient}`);
    return code;
  }
}
