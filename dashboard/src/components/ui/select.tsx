export interface SelectionProps<Value> {
  /** The accessible name. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): void;
}

export function Select<Value>({ label, options, value, onChange }: SelectionProps<Value>) {
  return (
    <select
      aria-label={label}
      value={options.findIndex((option) => option.value === value)}
      onChange={(event) => onChange(options[event.target.selectedIndex]!.value)}
    >
      {options.map((option, index) => (
        <option key={option.label} value={index}>
          {option.label}
        </option>
      ))}
    </select>
  );
}
