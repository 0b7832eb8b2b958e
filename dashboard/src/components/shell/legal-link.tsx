import { useState } from 'react';

import { useLocale } from '~/lib/preferences';

import { LegalDialog } from './legal-dialog';

export function LegalLink() {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button type="button" className="text-link" onClick={() => setIsOpen(true)}>
        {t('dashboard.legal.title')}
      </button>
      {isOpen && <LegalDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
