import type { OutgoingHttpHeader, ServerResponse } from 'node:http';
import type { Caller } from '../platform/sessions';

// iOS holds back the first bytes of an answer until it has a few hundred.
const OPENING = `:${' '.repeat(2048)}\n\n`;
const MAX_UNREAD_BYTES = 64 * 1024;

/** One member's open answer to `GET /cases/stream`. */
export class Stream {
  constructor(
    readonly member: Caller,
    readonly tokenHash: string,
    private readonly response: ServerResponse,
  ) {}

  begin(headers: Record<string, OutgoingHttpHeader | undefined>): void {
    this.response.writeHead(200, {
      ...headers,
      'content-type': 'text/event-stream',
      'x-accel-buffering': 'no',
      // Kept alive, the connection of a stream that ends during a shutdown would hold it up.
      connection: 'close',
    });
    // Sent with the first text, they would stay in memory as the many small strings that they were joined from.
    this.response.flushHeaders();
    this.send(OPENING);
  }

  /** Drops a reader that has stopped reading. It loses nothing, since it fetches afresh when it reconnects. */
  send(text: string | Buffer): void {
    if (this.response.destroyed) return;
    if (this.response.writableLength > MAX_UNREAD_BYTES) this.response.destroy();
    else this.response.write(text);
  }

  /** Hangs up without waiting for the reader, which could otherwise hold up a shutdown. */
  end(): void {
    this.response.end();
    setImmediate(() => this.response.writableFinished || this.response.destroy());
  }
}
