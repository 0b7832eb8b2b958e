import { MAX_SHORT_TEXT_LENGTH } from '@/lib/forms/field-schemas';

import { Icon } from './icon';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  return (
    <div className="search-field">
      <Icon name="search" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        // Enter must not submit an enclosing form.
        onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
      />
    </div>
  );
}
