import { useLiveUpdates } from '@/store/live-updates';

export function LiveUpdates(): null {
  useLiveUpdates();
  return null;
}
