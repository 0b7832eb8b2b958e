import type { Status } from '@/theme/colors';

import { Icon, type IconName } from './icon';

export function IconPlate({ icon, status = 'neutral' }: { icon: IconName; status?: Status }) {
  return (
    <span className="icon-plate" data-status={status}>
      <Icon name={icon} />
    </span>
  );
}
