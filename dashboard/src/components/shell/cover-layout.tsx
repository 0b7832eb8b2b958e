import type { ReactNode } from 'react';

import { FleetLineup } from '~/components/artwork/fleet-lineup';
import { Icon } from '~/components/ui/icon';
import { useLocale } from '~/lib/preferences';

import { LanguageSwitch } from './language-switch';
import { LegalLink } from './legal-link';

export function CoverLayout({ children }: { children: ReactNode }) {
  const { t } = useLocale();
  return (
    <div className="cover-layout">
      <aside className="backdrop">
        <p className="logo">Radstand</p>
        <p>{t('dashboard.tagline')}</p>
        <FleetLineup />
      </aside>
      <main>
        <LanguageSwitch />
        <div className="stack">{children}</div>
        <footer className="row">
          <small className="row">
            <Icon name="shield-check" />
            {t('auth.privacySummary')}
          </small>
          <LegalLink />
        </footer>
      </main>
    </div>
  );
}
