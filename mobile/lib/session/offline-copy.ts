// A phone has one session, which outlives the app by itself.

export async function writeOfflineCopy(_keys: RegExp): Promise<void> {}

export async function readOfflineCopy(): Promise<[key: string, value: string][] | undefined> {
  return undefined;
}

export function deleteOfflineCopy(): void {}
