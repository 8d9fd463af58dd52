// A phone has one session, which outlives the app by itself.

export async function keepSession(_token: string): Promise<void> {}

export async function restoreKeptSession(): Promise<void> {}

export function isResumedSession(): boolean {
  return false;
}

export function forgetKeptSession(): void {}

export function announceSessionEnd(_token: string): void {}

export function onSessionEndElsewhere(_listener: (token: string) => void): () => void {
  return () => undefined;
}
