import { useLiveUpdates } from '@/store/cases/live-updates';

export function LiveUpdates(): null {
  useLiveUpdates();
  return null;
}
