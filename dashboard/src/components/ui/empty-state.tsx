import type { ReactNode } from 'react';

import type { Status } from '@/theme/colors';

import type { IconName } from './icon';
import { IconPlate } from './icon-plate';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description: string;
  status?: Status;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, description, status, children }: EmptyStateProps) {
  return (
    <div role={status === 'danger' ? 'alert' : undefined} className="empty-state">
      <IconPlate icon={icon} status={status} />
      <h3>{title}</h3>
      <p className="muted">{description}</p>
      {children}
    </div>
  );
}
