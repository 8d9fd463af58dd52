import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Person } from '../../test-support/person';
import type { BrowserServer } from './server';

const TOKEN_KEY = 'session-token';

/** Gives a tab a session before the app starts, once only, so that signing out holds across a reload. */
export async function startSignedIn(page: Page, token: string): Promise<void> {
  await page.addInitScript(
    ({ key, value }) => {
      if (!location.protocol.startsWith('http') || sessionStorage.getItem('given-a-session')) return;
      sessionStorage.setItem('given-a-session', 'yes');
      sessionStorage.setItem(key, value);
    },
    { key: TOKEN_KEY, value: token },
  );
}

/** From the Sign-in screen through the account picker, as this member or else as someone new. */
export async function signInThroughPicker(server: BrowserServer, page: Page, person?: Person): Promise<void> {
  const { subject, name, email } = person ? await accountOf(server, person) : newAccount();
  server.accounts.splice(0, Infinity, { subject, name, email, note: email });
  if (page.url() === 'about:blank') await page.goto('');
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('button', { name }).click();
}

type Account = Record<'subject' | 'name' | 'email', string>;

function newAccount(): Account {
  return { subject: randomUUID(), name: 'Nils Sample', email: 'nils@example.com' };
}

function accountOf({ database, issuer }: BrowserServer, { user_id }: Person): Promise<Account> {
  return database.asOwner((db) =>
    db
      .updateTable('users')
      .set({ issuer })
      .where('id', '=', user_id)
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}
