import type { ReactNode } from 'react';

import type { PageName } from '~/lib/navigation';
import { useLocale } from '~/lib/preferences';

interface PageProps {
  name: PageName;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ name, actions, children }: PageProps) {
  const { t } = useLocale();
  const title = t(`dashboard.${name}.title`);
  return (
    <>
      <title>{`${title} · Radstand`}</title>
      <header className="page-header">
        <div>
          <h1>{title}</h1>
          <p className="muted">{t(`dashboard.${name}.description`)}</p>
        </div>
        <div className="row">{actions}</div>
      </header>
      {children}
    </>
  );
}
