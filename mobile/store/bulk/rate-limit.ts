import { ApiRefusal } from '@vehicle-cases/client';

/** Makes a call again each time that the server's rate limit refuses it, after the wait that it asks for. */
export async function withinRateLimit<Answer>(
  call: () => Promise<Answer>,
  onWaiting?: (waiting: boolean) => void,
): Promise<Answer> {
  try {
    return await call();
  } catch (error) {
    if (!(error instanceof ApiRefusal) || error.code !== 'rate_limited') throw error;
    onWaiting?.(true);
    await new Promise((resolve) => setTimeout(resolve, (error.retryAfterSeconds ?? 1) * 1000));
    onWaiting?.(false);
    return withinRateLimit(call, onWaiting);
  }
}
