import { Notice } from '@/components/ui/notice';
import { useLocale } from '@/lib/i18n/use-locale';
import {
  getLastExemptDay,
  type TaxedVehicle,
  type VehicleTax,
} from '@/lib/tools/taxes/vehicle-tax';

import { Breakdown } from '../breakdown';
import { BreakdownRow } from '../breakdown-row';

export function VehicleTaxBreakdown({ vehicle, tax }: { vehicle: TaxedVehicle; tax: VehicleTax }) {
  const { t, formatMoney, formatDate } = useLocale();
  const lastExemptDay =
    vehicle.kind === 'electric' ? getLastExemptDay(vehicle.firstRegistration) : null;
  const isExempt = tax.parts.some((part) => part.kind === 'exemption');

  return (
    <>
      {lastExemptDay !== null && (
        <Notice
          status={isExempt ? 'success' : 'neutral'}
          message={t(`tools.vehicleTax.${isExempt ? 'exemptUntil' : 'exemptionEnded'}`, {
            date: formatDate(lastExemptDay),
          })}
        />
      )}
      <Breakdown
        notes={[
          vehicle.kind === 'trailer'
            ? t('tools.vehicleTax.noseWeightNote')
            : t('tools.vehicleTax.disabilityNote'),
        ]}
      >
        {tax.parts.map(({ kind, cents, units }) => (
          <BreakdownRow
            key={kind}
            label={t(`tools.vehicleTax.parts.${kind}`)}
            detail={units && t('tools.vehicleTax.startedUnits', units)}
            value={formatMoney(cents)}
          />
        ))}
        {tax.seasonDayCount !== null && (
          <BreakdownRow
            label={t('tools.vehicleTax.seasonDays')}
            value={`${tax.seasonDayCount} / 365`}
          />
        )}
        <BreakdownRow
          label={t('tools.vehicleTax.payable')}
          detail={t('tools.vehicleTax.rounding')}
          value={formatMoney(tax.payableCents)}
          isTotal
        />
      </Breakdown>
    </>
  );
}
