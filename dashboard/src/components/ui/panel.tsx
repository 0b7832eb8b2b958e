import type { ReactNode } from 'react';

interface PanelProps {
  title: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Panel({ title, accessory, children }: PanelProps) {
  return (
    <section aria-label={title} className="panel">
      <header>
        <h2>{title}</h2>
        {accessory}
      </header>
      {children}
    </section>
  );
}
