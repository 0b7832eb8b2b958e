import spriteUrl from '~/assets/icons.svg';

/** The symbol ids in icons.svg. */
export type IconName =
  | 'arrow-down'
  | 'arrow-up'
  | 'badge-check'
  | 'calendar-check'
  | 'car-front'
  | 'chart-column'
  | 'check'
  | 'chevron-left'
  | 'chevron-right'
  | 'chevrons-up-down'
  | 'circle-alert'
  | 'clipboard-check'
  | 'cloud-off'
  | 'download'
  | 'image'
  | 'image-off'
  | 'layout-dashboard'
  | 'lock'
  | 'log-out'
  | 'plus'
  | 'route'
  | 'search'
  | 'search-x'
  | 'shield-alert'
  | 'shield-check'
  | 'triangle-alert'
  | 'umbrella'
  | 'users'
  | 'wallet'
  | 'wrench'
  | 'x';

export function Icon({ name }: { name: IconName }) {
  return (
    <svg aria-hidden className="icon">
      <use href={`${spriteUrl}#${name}`} />
    </svg>
  );
}
