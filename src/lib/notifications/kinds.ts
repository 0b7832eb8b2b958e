import type { NotificationKind } from '@/lib/api/generated';

export const NOTIFICATION_KINDS: NotificationKind[] = ['inspection', 'insurance', 'recall'];
