import type { AlertNotice, CaseNotice, VehicleNotice } from '@vehicle-cases/domain';
import { createParser } from 'eventsource-parser';
import { asApiError, type Transport } from './transport';

// The server sends a heartbeat every 15 s. Without this limit a dead link would look like a quiet one.
const SILENCE_LIMIT_MS = 40_000;

export interface StreamListener {
  onOpen(): void;
  onCase(notice: CaseNotice): void;
  /** The member has a new alert or, without a notice, has read some on any device. */
  onAlerts?(notice?: AlertNotice): void;
  /** A hold on this vehicle began or ended. */
  onVehicle?(notice: VehicleNotice): void;
  /** The server may have missed changes. */
  onGap(): void;
}

/** Reads `GET /cases/stream` once. It resolves when the server ends the stream, and rejects when it breaks. */
export async function readStream(
  transport: Transport,
  listener: StreamListener,
  stop: AbortSignal,
): Promise<void> {
  // Cancelling the reader would not end a phone's native request; only an abort does.
  const connection = new AbortController();
  const hangUp = (): void => connection.abort();
  const hungUp = new Promise<never>((_, reject) => {
    connection.signal.addEventListener('abort', () => reject(new Error('The stream was closed')));
  });
  let silence = setTimeout(hangUp, SILENCE_LIMIT_MS);
  stop.addEventListener('abort', hangUp);

  const parser = createParser({
    onEvent({ event, data }) {
      if (event === 'case') listener.onCase(JSON.parse(data) as CaseNotice);
      if (event === 'alert') listener.onAlerts?.(JSON.parse(data) as AlertNotice);
      if (event === 'alerts_read') listener.onAlerts?.();
      if (event === 'vehicle') listener.onVehicle?.(JSON.parse(data) as VehicleNotice);
      if (event === 'gap') listener.onGap();
    },
  });

  async function read(): Promise<void> {
    const response = await transport.open('GET', '/cases/stream', {}, connection.signal, 'text/event-stream');
    if (!response.body || !response.headers.get('Content-Type')?.startsWith('text/event-stream')) {
      throw new Error('The answer is not a stream');
    }
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    // Only the first bytes show that no proxy is holding the stream back.
    let chunk = await reader.read();
    if (!chunk.done) listener.onOpen();
    for (; !chunk.done; chunk = await reader.read()) {
      clearTimeout(silence);
      silence = setTimeout(hangUp, SILENCE_LIMIT_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  try {
    await Promise.race([read(), hungUp]);
  } catch (error) {
    throw asApiError(error);
  } finally {
    clearTimeout(silence);
    stop.removeEventListener('abort', hangUp);
    hangUp();
  }
}
