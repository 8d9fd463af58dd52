import { errorBodySchema, type Language } from '@vehicle-cases/domain';
import { ApiRefusal, ApiUnreachable } from '../api/error';

const CALL_TIMEOUT_MS = 15_000;

export interface HttpOptions {
  /** The server's address, without a trailing slash. */
  baseUrl: string;
  token: () => string | null;
  language?: () => Language;
  fetch?: typeof fetch;
  /** Hears the server's clock from every answer, in milliseconds since 1970. */
  onServerTime?: (time: number) => void;
}

type Parameters = Record<string, string | number | readonly string[] | null | undefined>;

interface Call {
  query?: object;
  json?: unknown;
  form?: FormData;
  timeoutMs?: number;
}

/** Every request goes through here, and fails only with `ApiRefusal` or `ApiUnreachable`. */
export class Transport {
  private readonly options: HttpOptions;

  constructor(options: HttpOptions) {
    this.options = options;
  }

  /** The answer's JSON, or null for 204. */
  json<Answer>(method: string, path: string, call: Call = {}): Promise<Answer> {
    return this.withDeadline(call.timeoutMs, async (signal) => {
      const response = await this.open(method, path, call, signal);
      return (response.status === 204 ? null : JSON.parse(await response.text())) as Answer;
    });
  }

  bytes(path: string, timeoutMs: number, query?: object): Promise<ArrayBuffer> {
    return this.withDeadline(timeoutMs, async (signal) =>
      (await this.open('GET', path, { query }, signal)).arrayBuffer(),
    );
  }

  /** A successful answer whose body has not been read. */
  async open(
    method: string,
    path: string,
    call: Call,
    signal: AbortSignal,
    accept = '*/*',
  ): Promise<Response> {
    const { fetch: send = fetch, language, onServerTime } = this.options;
    const headers: Record<string, string> = {
      ...this.authorization(),
      Accept: accept,
      'Accept-Language': language?.() ?? 'en',
    };
    if (call.json !== undefined) headers['Content-Type'] = 'application/json';
    const body = call.form ?? (call.json === undefined ? undefined : JSON.stringify(call.json));
    const response = await send(this.url(path, call.query), { method, headers, body, signal });
    const serverTime = Date.parse(response.headers.get('X-Server-Time') ?? '');
    if (!Number.isNaN(serverTime)) onServerTime?.(serverTime);
    if (response.ok) return response;
    // An error page from a proxy or a captive portal fails to parse, and so counts as unreachable.
    const refusal = errorBodySchema.parse(JSON.parse(await response.text()));
    throw new ApiRefusal(response.status, refusal, Number(response.headers.get('Retry-After')) || null);
  }

  url(path: string, query: object = {}): string {
    const search = new URLSearchParams(queryParameters(query)).toString();
    return `${this.options.baseUrl}${path}${search && `?${search}`}`;
  }

  authorization(): Record<string, string> {
    const token = this.options.token();
    return token === null ? {} : { Authorization: `Bearer ${token}` };
  }

  // A phone's fetch rejects alike for an abort and a lost link, and may never settle on a cut-off body.
  // So the deadline races the whole call, and only our own timer says "timeout".
  private withDeadline<T>(
    timeoutMs = CALL_TIMEOUT_MS,
    work: (signal: AbortSignal) => Promise<T>,
  ): Promise<T> {
    const controller = new AbortController();
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(new ApiUnreachable('timeout'));
        controller.abort();
      }, timeoutMs);
      work(controller.signal)
        .then(resolve, (error: unknown) => reject(asApiError(error)))
        .finally(() => clearTimeout(timer));
    });
  }
}

export function asApiError(error: unknown): ApiRefusal | ApiUnreachable {
  return error instanceof ApiRefusal ? error : new ApiUnreachable('network', error);
}

/** Filters as the query string spells them: lists joined by commas, absent values left out. */
export function queryParameters(query: object): Record<string, string> {
  const present = Object.entries(query as Parameters).filter(([, value]) => value != null);
  return Object.fromEntries(present.map(([name, value]) => [name, String(value)]));
}

/** A path with its ids escaped, so that no id can reach another route. */
export function path(parts: TemplateStringsArray, ...ids: string[]): string {
  return String.raw(parts, ...ids.map(encodeURIComponent));
}
