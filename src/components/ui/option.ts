import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** A picture in place of the icon, in an OptionList. */
  leading?: ReactNode;
}

/** The props of every control that selects one option. */
export interface SelectionProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}
