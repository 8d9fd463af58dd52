import { pino, type DestinationStream, type Logger } from 'pino';

/** JSON lines on standard output, unless a destination is given. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, serializers: { err: errorForLog }, timestamp: pino.stdTimeFunctions.isoTime },
    destination,
  );
}

// Other properties of an error can hold a token's claims, or the values of a row.
function errorForLog(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack, cause } = error;
  const code = 'code' in error ? error.code : undefined;
  return { name, message, code, stack, cause: cause instanceof Error ? errorForLog(cause) : undefined };
}
