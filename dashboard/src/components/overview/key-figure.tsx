import type { IconName } from '~/components/ui/icon';
import { IconPlate } from '~/components/ui/icon-plate';

interface KeyFigureProps {
  href: string;
  icon: IconName;
  label: string;
  value: string;
  detail: string | null;
  needsAttention?: boolean;
}

export function KeyFigure({ href, icon, label, value, detail, needsAttention }: KeyFigureProps) {
  return (
    <a href={href} className="panel">
      <span className="row">
        <strong className="grow">{label}</strong>
        <IconPlate icon={icon} status={needsAttention ? 'warning' : 'neutral'} />
      </span>
      <span className="figure">{value}</span>
      <small>{detail}</small>
    </a>
  );
}
