import { renderDocumentText } from '@/lib/documents/render-text';
import { locales } from '@/lib/i18n/locale';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { buildLogDocument } from './log-document';

function renderLog({ isComplete }: { isComplete: boolean }) {
  const vehicle = { make: 'VW', model: 'Caddy', plate: 'M BH 101', role: 'admin' } as Vehicle;
  return renderDocumentText(
    buildLogDocument(
      { vehicle, entries: [], monthTotals: [], driverTotals: [], isComplete },
      { locale: locales.en, accountId: 'admin', getName: String },
    ),
  );
}

it('warns of missing trips during an incomplete sync', () => {
  expect(renderLog({ isComplete: false })).toContain('This log may be incomplete');
});

it('has no warning after a complete sync', () => {
  expect(renderLog({ isComplete: true })).not.toContain('incomplete');
});
