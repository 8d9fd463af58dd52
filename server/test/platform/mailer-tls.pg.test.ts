import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MailServer } from '../../../test-support/mail-server';
import { smtpMailer } from '../../src/platform/mailer';
import { readServerSettings } from '../../src/platform/settings';

test.each([
  ['smtps', true],
  ['smtp', false],
])('%s:// signs in and sends over TLS, to a server whose certificate is trusted', async (scheme, secure) => {
  const certify = 'req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256 -subj /CN=sample -keyout -';
  const pem = execFileSync('openssl', [...certify.split(' '), '-addext', 'subjectAltName=IP:127.0.0.1'], {
    stdio: 'pipe',
  });
  const onAuth = vi.fn(({ username }, session, done) => done(null, session.secure && { user: username }));
  const smtp = await MailServer.start({ secure, key: pem, cert: pem, authOptional: false, onAuth });
  onTestFinished(() => smtp.down());
  const { mail } = readServerSettings({
    ...smtp.env,
    GOOGLE_CLIENT_ID: 'id',
    GOOGLE_CLIENT_SECRET: 'secret',
    SMTP_URL: `${scheme}://me:pass@127.0.0.1:${smtp.port}`,
  });
  await smtpMailer({ ...mail, requireTLS: true, tls: { ca: pem } }).send(
    { id: randomUUID(), to: 'driver@example.com', subject: 'Hello', text: 'Hello' },
    new AbortController().signal,
  );
  expect(onAuth).toHaveBeenCalledOnce();
  expect(smtp.mails).toMatchObject([{ to: ['driver@example.com'], subject: 'Hello' }]);
});
