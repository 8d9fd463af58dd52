import { once } from 'node:events';
import getPort from 'get-port';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface ReceivedMail {
  /** The envelope's recipients. */
  to: string[];
  subject: string;
  text: string;
  messageId: string;
  raw: string;
}

/** A real SMTP server on loopback, which keeps what it accepts. */
export class MailServer {
  readonly mails: ReceivedMail[] = [];
  /** Every mail whose text has arrived, also those that were then refused or never answered. */
  readonly attempts: ReceivedMail[] = [];
  /** Decides the answer to a mail's text: an SMTP code, or none at all. */
  answer: (mail: ReceivedMail) => number | 'hang' = () => 250;
  private smtp: SMTPServer | null = null;

  private constructor(
    readonly port: number,
    private readonly options: SMTPServerOptions,
  ) {}

  static async start(options: SMTPServerOptions = {}): Promise<MailServer> {
    const server = new MailServer(await getPort({ host: '127.0.0.1' }), options);
    await server.up();
    return server;
  }

  /** The settings that send mail here. */
  get env(): { SMTP_URL: string; MAIL_FROM: string } {
    return { SMTP_URL: `smtp://127.0.0.1:${this.port}`, MAIL_FROM: 'Workshop <workshop@fleet.example>' };
  }

  to({ email }: { email: string }): ReceivedMail[] {
    return this.mails.filter(({ to }) => to.includes(email));
  }

  async up(): Promise<void> {
    const onData: SMTPServerOptions['onData'] = async (stream, { envelope }, done) => {
      const raw = Buffer.concat(await stream.toArray()).toString();
      const { subject = '', text = '', messageId = '' } = await simpleParser(raw);
      const mail = { to: envelope.rcptTo.map(({ address }) => address), subject, text, messageId, raw };
      this.attempts.push(mail);
      const responseCode = this.answer(mail);
      if (responseCode === 'hang') return;
      if (responseCode !== 250) return done(Object.assign(new Error('Not now'), { responseCode }));
      this.mails.push(mail);
      done();
    };
    const defaults = { authOptional: true, disableReverseLookup: true, closeTimeout: 1, logger: false };
    this.smtp = new SMTPServer({ ...defaults, onData, ...this.options });
    // A sender that hangs up in mid-mail is reported here.
    this.smtp.on('error', () => {});
    await once(this.smtp.listen(this.port, '127.0.0.1'), 'listening');
  }

  async down(): Promise<void> {
    const { smtp } = this;
    this.smtp = null;
    if (smtp) await new Promise<void>((closed) => smtp.close(closed));
  }
}
