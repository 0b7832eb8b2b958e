import Fuel from 'lucide-react-native/icons/fuel';
import Zap from 'lucide-react-native/icons/zap';

import { IconPlate } from '@/components/ui/icon-plate';
import { KeyFigure } from '@/components/ui/key-figure';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import type { InvoiceResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { listFuelFigures } from '@/lib/invoice/presentation';

export function FuelPurchasePanel({ result }: { result: InvoiceResult }) {
  const locale = useLocale();
  if (!result.fuel) return null;
  return (
    <Panel>
      <Row gap="xl" wrap>
        <IconPlate icon={result.fuel.unit === 'kwh' ? Zap : Fuel} status="info" />
        {listFuelFigures(result, locale).map((figure) => (
          <KeyFigure key={figure.label} {...figure} />
        ))}
      </Row>
    </Panel>
  );
}
