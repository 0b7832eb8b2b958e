import type { IconName } from '~/components/ui/icon';
import type { PageName } from '~/lib/navigation';

export const PAGE_ICONS: Record<PageName, IconName> = {
  overview: 'layout-dashboard',
  vehicles: 'car-front',
  drivers: 'users',
  trips: 'route',
  costs: 'wallet',
  damages: 'triangle-alert',
  audits: 'clipboard-check',
  exports: 'download',
};
