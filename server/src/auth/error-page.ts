import { errorBodySchema, messageText, type Language } from '@vehicle-cases/domain';
import type { onSendAsyncHookHandler } from 'fastify';
import { languageOf } from '../platform/errors';
import { returnAddress } from './return-address';

type Link = [href: string, label: 'back_to_app' | 'open_phone_app' | 'open_web_app'];

const STYLE = `
  :root { color-scheme: light dark; color: #14181e; background: #f8faff; --primary: #196ec8; }
  @media (prefers-color-scheme: dark) { :root { color: #e1e6f0; background: #12161c; --primary: #96c8ff; } }
  body { font: 17px/1.5 system-ui, sans-serif; max-width: 28rem; margin: 15vh auto 0; padding: 0 1.5rem; }
  h1 { font-size: 1.5rem; line-height: 1.25; }
  a { display: block; margin-top: 0.75rem; padding: 0.7rem 1rem; border: 1px solid; border-radius: 2rem;
    color: var(--primary); font-weight: 600; text-align: center; text-decoration: none; }`;

/** A browser has no app around it to show a refusal, so on its routes the refusal becomes a page with a way back. */
export function refusalsAsPages(returnUrls: string[]): onSendAsyncHookHandler {
  return async (request, reply, payload) => {
    if (reply.statusCode < 400) return payload;
    const { message } = errorBodySchema.parse(JSON.parse(String(payload)));
    const error = reply.statusCode === 422 ? 'invalid_request' : 'temporarily_unavailable';
    reply.type('text/html; charset=utf-8');
    return errorPage(message, waysBack(returnUrls, Object(request.query), error), languageOf(request));
  };
}

function waysBack(returnUrls: string[], query: Record<string, unknown>, error: string): Link[] {
  const asked = returnUrls.find((url) => url === query.redirect_uri);
  if (asked) {
    const state = typeof query.state === 'string' ? query.state : null;
    return [[returnAddress(asked, state, { error }), 'back_to_app']];
  }
  // The attempt is unknown, and with it which app began it.
  const phone = returnUrls.find((url) => !url.endsWith('/app/sign-in'));
  const web: Link = ['/app/', 'open_web_app'];
  return phone ? [[phone, 'open_phone_app'], web] : [web];
}

function errorPage(message: string, links: Link[], language: Language): string {
  const title = escaped(messageText('sign_in_stopped', language));
  const anchors = links.map(
    ([href, label]) => `<a href="${escaped(href)}">${messageText(label, language)}</a>`,
  );
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
<main><h1>${title}</h1><p>${escaped(message)}</p>${anchors.join('')}</main>
</html>`;
}

function escaped(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
