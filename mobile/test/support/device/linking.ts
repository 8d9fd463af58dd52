// Stands in for expo-linking.
type Listener = (event: { url: string }) => void;

const listeners = new Set<Listener>();

export const links = {
  openedAt: null as string | null,
  arrive(url: string): void {
    for (const listener of listeners) listener({ url });
  },
};

export function getLinkingURL(): string | null {
  return links.openedAt;
}

export function addEventListener(_type: 'url', listener: Listener): { remove(): void } {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
