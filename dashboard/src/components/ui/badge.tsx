import type { Status } from '@/theme/colors';

export function Badge({ label, status = 'neutral' }: { label: string; status?: Status }) {
  return (
    <span className="badge" data-status={status}>
      {label}
    </span>
  );
}
