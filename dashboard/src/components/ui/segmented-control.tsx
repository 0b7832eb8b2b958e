import { useId } from 'react';

import type { SelectionProps } from './select';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  const groupName = useId();
  return (
    <div role="radiogroup" aria-label={label} className="segmented-control">
      {options.map((option) => (
        <label key={option.label}>
          <input
            type="radio"
            name={groupName}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          {option.label}
        </label>
      ))}
    </div>
  );
}
