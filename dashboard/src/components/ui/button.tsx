import type { ComponentProps } from 'react';

import { Icon, type IconName } from './icon';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'ghost' | 'danger';
  icon?: IconName;
  isLoading?: boolean;
}

export function Button({
  variant = 'secondary',
  icon,
  isLoading,
  disabled,
  children,
  ...props
}: ButtonProps) {
  return (
    <button
      type="button"
      className={`button ${variant}`}
      disabled={disabled || isLoading}
      {...props}
    >
      {isLoading ? <span className="spinner" /> : icon && <Icon name={icon} />}
      {children && <span className="button-label">{children}</span>}
    </button>
  );
}
