import type { ReactNode, Ref } from 'react';

interface FieldGroupProps {
  /** Receives the focus if the group is the form's first invalid field. */
  ref: Ref<HTMLDivElement>;
  label: string;
  error: string | undefined;
  accessory: ReactNode;
  children: ReactNode;
}

export function FieldGroup({ ref, label, error, accessory, children }: FieldGroupProps) {
  return (
    <div ref={ref} role="group" tabIndex={-1} aria-label={label} className="field">
      <div className="row">
        <span className="grow">{label}</span>
        {accessory}
      </div>
      {error && (
        <small role="alert" className="error-text">
          {error}
        </small>
      )}
      {children}
    </div>
  );
}
