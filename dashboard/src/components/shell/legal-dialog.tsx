import { useLegalDetails } from '@/lib/legal/use-legal-details';
import { Dialog } from '~/components/ui/dialog';
import { FactList } from '~/components/ui/fact-list';
import { QueryView } from '~/components/ui/query-view';
import { useLocale } from '~/lib/preferences';

const FIELDS = [
  'representative',
  'registerEntry',
  'vatId',
  'phone',
  'email',
  'dataProtectionOfficer',
] as const;
const DATA_CATEGORIES = ['account', 'fleet', 'connection'] as const;

export function LegalDialog({ onClose }: { onClose(): void }) {
  const { t } = useLocale();
  const result = useLegalDetails();
  return (
    <Dialog title={t('dashboard.legal.title')} onClose={onClose}>
      <QueryView result={result} skeletonHeights={[40, 88]}>
        {(details) => (
          <>
            <div>
              <h3>{details.operatorName}</h3>
              <p className="user-text">{details.address ?? t('legal.notConfigured')}</p>
            </div>
            <FactList
              facts={FIELDS.map((field) => ({
                label: t(`legal.fields.${field}`),
                value: details[field],
              }))}
            />
          </>
        )}
      </QueryView>
      <h3>{t('privacy.storedTitle')}</h3>
      {DATA_CATEGORIES.map((category) => (
        <p key={category} className="muted">
          {t(`privacy.categories.${category}.details`)}
        </p>
      ))}
      <p>{t('dashboard.legal.browserStorage')}</p>
    </Dialog>
  );
}
