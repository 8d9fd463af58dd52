import type { IconName } from '@/lib/theme/marks';

export const ADMIN_ICONS = {
  depots: 'warehouse',
  vehicles: 'truck',
  categories: 'shape',
  members: 'account-group',
  invites: 'ticket-confirmation',
  apiKeys: 'key-variant',
  sla: 'timer-outline',
  organisation: 'domain',
  log: 'clipboard-text-clock',
} as const satisfies Record<string, IconName>;
