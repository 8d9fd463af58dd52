export function onOtherTabWrite(listener: (key: string) => void): () => void {
  const hear = ({ key }: StorageEvent): void => listener(key ?? '');
  window.addEventListener('storage', hear);
  return () => window.removeEventListener('storage', hear);
}
