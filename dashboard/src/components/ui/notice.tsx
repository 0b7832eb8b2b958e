import type { Status } from '@/theme/colors';

import { Icon } from './icon';

export function Notice({ message, status }: { message: string; status: Status }) {
  return (
    <p role={status === 'danger' ? 'alert' : undefined} className="notice" data-status={status}>
      <Icon name="circle-alert" />
      {message}
    </p>
  );
}
