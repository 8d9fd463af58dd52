export function onOtherTabWrite(listener: (key: string) => void): () => void {
  const handle = ({ key }: StorageEvent): void => listener(key ?? '');
  window.addEventListener('storage', handle);
  return () => window.removeEventListener('storage', handle);
}
