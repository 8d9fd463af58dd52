import { createHash, randomUUID } from 'node:crypto';
import { createHttpCaseApi, type CaseApi } from '@vehicle-cases/client';

/** A browser, as far as signing in needs one: it keeps cookies and follows redirects. */
export class Visitor {
  private readonly cookies = new Map<string, string>();

  constructor(private readonly origin: string) {}

  async signIn(name: string): Promise<CaseApi> {
    const { page, code_verifier } = await this.openPicker();
    const { searchParams } = await this.choose(page, name);
    const { auth } = createHttpCaseApi({ baseUrl: this.origin, token: () => null });
    const { id_token } = await auth.exchange({ code: searchParams.get('code') ?? '', code_verifier });
    const { token } = await auth.signIn(id_token);
    return createHttpCaseApi({ baseUrl: this.origin, token: () => token });
  }

  async openPicker(): Promise<{ page: Page; code_verifier: string }> {
    const code_verifier = randomUUID() + randomUUID();
    const query = new URLSearchParams({
      redirect_uri: `${this.origin}/app/sign-in`,
      state: randomUUID(),
      nonce: randomUUID(),
      code_challenge: createHash('sha256').update(code_verifier).digest('base64url'),
      code_challenge_method: 'S256',
    });
    return { page: await this.visit(new URL(`${this.origin}/auth/start?${query}`)), code_verifier };
  }

  /** Presses the button with this text, and gives the address where the browser ends up. */
  async choose(page: Page, text: string): Promise<URL> {
    const button = page.html.split('<button').find((html) => html.includes(`>${text}<`));
    const address = /formaction="([^"]+)"/.exec(button ?? '')?.[1];
    if (!address) throw new Error(`The page has no button for ${text}:\n${page.html}`);
    return (await this.visit(new URL(address, page.url), 'POST')).url;
  }

  private async visit(url: URL, method = 'GET'): Promise<Page> {
    const headers = { Cookie: [...this.cookies.values()].join('; ') };
    const response = await fetch(url, { method, headers, redirect: 'manual' });
    for (const [cookie = ''] of response.headers.getSetCookie().map((line) => line.split(';'))) {
      this.cookies.set(cookie.slice(0, cookie.indexOf('=')), cookie);
    }
    const html = await response.text();
    const next = response.headers.get('Location');
    return next ? this.visit(new URL(next, url)) : { url, html };
  }
}

interface Page {
  url: URL;
  html: string;
}
