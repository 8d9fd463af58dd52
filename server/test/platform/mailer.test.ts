import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MailServer } from '../../../test-support/mail-server';
import { smtpMailer } from '../../src/platform/mailer';
import { readServerSettings } from '../../src/platform/settings';

const GOOGLE = { GOOGLE_CLIENT_ID: 'id', GOOGLE_CLIENT_SECRET: 'secret' };
const mailSettings = (env) => readServerSettings({ ...GOOGLE, MAIL_FROM: 'a@fleet.example', ...env }).mail;
const running = new AbortController().signal;
const sample = () => ({ id: randomUUID(), to: 'driver@example.com', subject: 'Hello', text: 'Hello' });

async function mailServer(options?) {
  const smtp = await MailServer.start(options);
  onTestFinished(() => smtp.down());
  return smtp;
}

test.each([
  ['smtp://mail.example', { host: 'mail.example', port: 587, secure: false, requireTLS: true }],
  ['smtps://mail.example/', { port: 465, secure: true, requireTLS: true }],
  ['smtp://localhost:25', { port: 25, requireTLS: false }],
  ['smtp://[::1]:25', { host: '::1', requireTLS: false }],
  ['smtp://127.0.0.1.mail.example', { requireTLS: true }],
  ['smtp://me@fleet.example:p%2F@ss@mail.example', { auth: { user: 'me@fleet.example', pass: 'p/@ss' } }],
])('SMTP_URL=%s', (SMTP_URL, expected) => {
  expect(mailSettings({ SMTP_URL })).toMatchObject(expected);
});

test.each([
  [{ SMTP_URL: 'mail.example:587' }, 'SMTP_URL'],
  [{ SMTP_URL: 'smtp://me:hush#hush@mail.example' }, 'SMTP_URL'],
  [{ SMTP_URL: 'smtp://me:hush%@mail.example' }, 'SMTP_URL'],
  [{ SMTP_URL: 'smtp://mail.example:99999' }, 'SMTP_URL'],
  [{ SMTP_URL: 'smtp://mail.example?ignoreTLS=true' }, 'SMTP_URL'],
  [{ SMTP_URL: 'smtp://mail.example', MAIL_FROM: '' }, 'MAIL_FROM must be set'],
  [{ SMTP_URL: 'smtp://mail.example', MAIL_FROM: 'Workshop' }, 'MAIL_FROM'],
  [{ SMTP_URL: 'smtp://mail.example', MAIL_FROM: 'a@x.example, b@x.example' }, 'MAIL_FROM'],
])('%o is refused by name, and its password is not shown', (env, name) => {
  expect(() => mailSettings(env)).toThrow(new RegExp(`^${name}(?!.*hush)`));
});

test('without SMTP_URL there is no mail', () => {
  expect(mailSettings({ SMTP_URL: ' ' })).toBeNull();
});

test('signs in, and keeps a subject and an address as text', async () => {
  const onAuth = vi.fn(({ username }, _session, done) => done(null, { user: username }));
  const smtp = await mailServer({ authOptional: false, allowInsecureAuth: true, onAuth });
  const settings = mailSettings({ SMTP_URL: `smtp://me:p%2Fss@127.0.0.1:${smtp.port}` });
  const subject = 'ÅÄÖ =?utf-8?q?x?= <b>\r\nBcc: other@example.com';
  await smtpMailer(settings).send({ ...sample(), subject, text: 'One\r\n.\r\nTwo' }, running);
  expect(onAuth.mock.calls[0][0]).toMatchObject({ username: 'me', password: 'p/ss' });
  expect(smtp.mails).toMatchObject([
    { to: ['driver@example.com'], subject: subject.replace('\r\n', ' '), text: 'One\n.\nTwo\n' },
  ]);
  expect(smtp.mails[0].raw).not.toMatch(/^Bcc/m);
});

test.each([
  ['offers no TLS', { disabledCommands: ['STARTTLS'] }],
  ['has a certificate that cannot be trusted', {}],
])('where TLS is required, a server that %s gets neither password nor mail', async (_, options) => {
  const onAuth = vi.fn();
  const smtp = await mailServer({ ...options, allowInsecureAuth: true, onAuth });
  const settings = {
    ...mailSettings({ SMTP_URL: `smtp://me:pass@127.0.0.1:${smtp.port}` }),
    requireTLS: true,
  };
  await expect(smtpMailer(settings).send(sample(), running)).rejects.toThrow(/TLS|certificate/);
  expect(onAuth).not.toHaveBeenCalled();
  expect(smtp.attempts).toEqual([]);
});

test('gives up on a server that hangs', async () => {
  const smtp = await mailServer();
  const arrived = new Promise((resolve) => (smtp.answer = () => (resolve(), 'hang')));
  const timers = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(() => timers.mockRestore());
  const sent = smtpMailer(mailSettings(smtp.env)).send(sample(), running);
  const [[timeUp]] = timers.mock.calls;
  await arrived;
  timeUp();
  await expect(sent).rejects.toThrow(/abort|in time/i);
});
