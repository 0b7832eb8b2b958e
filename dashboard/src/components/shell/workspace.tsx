import type { ComponentType } from 'react';

import { Icon } from '~/components/ui/icon';
import { TextPair } from '~/components/ui/text-pair';
import { ToastHost } from '~/components/ui/toast-host';
import { buildPageHref, PAGE_NAMES, type PageName, useRoute } from '~/lib/navigation';
import { useLocale } from '~/lib/preferences';
import { AuditsPage } from '~/pages/audits-page';
import { CostsPage } from '~/pages/costs-page';
import { DamagesPage } from '~/pages/damages-page';
import { DriversPage } from '~/pages/drivers-page';
import { ExportsPage } from '~/pages/exports-page';
import { OverviewPage } from '~/pages/overview-page';
import { TripsPage } from '~/pages/trips-page';
import { VehiclesPage } from '~/pages/vehicles-page';

import { AccountRow } from './account-row';
import { LanguageSwitch } from './language-switch';
import { LegalLink } from './legal-link';
import { PAGE_ICONS } from './page-icons';

const PAGES: Record<PageName, ComponentType> = {
  overview: OverviewPage,
  vehicles: VehiclesPage,
  drivers: DriversPage,
  trips: TripsPage,
  costs: CostsPage,
  damages: DamagesPage,
  audits: AuditsPage,
  exports: ExportsPage,
};

interface WorkspaceProps {
  organizationName: string;
  email: string;
}

export function Workspace({ organizationName, email }: WorkspaceProps) {
  const { t } = useLocale();
  const { pageName, parameters } = useRoute();
  const Content = PAGES[pageName];

  return (
    <div className="workspace">
      <aside className="sidebar">
        <p className="logo">Radstand</p>
        <TextPair title={organizationName} subtitle={t('billing.plans.business_pro')} />
        <nav className="grow">
          {PAGE_NAMES.map((name) => (
            <a key={name} href={buildPageHref(name)} aria-current={name === pageName && 'page'}>
              <Icon name={PAGE_ICONS[name]} />
              {t(`dashboard.${name}.title`)}
            </a>
          ))}
        </nav>
        <LanguageSwitch />
        <AccountRow email={email} />
        <LegalLink />
      </aside>
      <main key={`${pageName}?${parameters}`}>
        <div className="page stack">
          <Content />
        </div>
      </main>
      <ToastHost />
    </div>
  );
}
