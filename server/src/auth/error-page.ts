import { errorBodySchema, messageText, type Language } from '@vehicle-cases/domain';
import type { onSendAsyncHookHandler } from 'fastify';
import { languageOf } from '../platform/errors';
import { returnAddress } from './return-address';

type Link = [href: string, label: 'back_to_app' | 'open_web_app'];

const STYLE = `
  :root { color-scheme: light dark; }
  body { font: 17px/1.5 system-ui, sans-serif; max-width: 28rem; margin: 15vh auto 0; padding: 0 1.5rem; }
  a { display: block; padding: 0.75rem 0; font-weight: 600; }`;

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
  return [
    [returnUrls[0] ?? '/app/', 'back_to_app'],
    ['/app/', 'open_web_app'],
  ];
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
