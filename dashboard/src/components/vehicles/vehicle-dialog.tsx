import { type CSSProperties, useState } from 'react';

import type { VehicleRow } from '@/lib/api/generated';
import { getVehicleArtwork } from '@/lib/vehicles/appearance';
import { getVehicleName } from '@/lib/vehicles/names';
import { NumberPlate } from '~/components/artwork/number-plate';
import { VehicleDrawing } from '~/components/artwork/vehicle-drawing';
import { Button } from '~/components/ui/button';
import { Dialog } from '~/components/ui/dialog';
import { FactList } from '~/components/ui/fact-list';
import { buildPageHref } from '~/lib/navigation';
import { useLocale } from '~/lib/preferences';

import { AssignDriversDialog } from './assign-drivers-dialog';
import { OpenRecallList } from './open-recall-list';

const RELATED_PAGES = ['trips', 'damages', 'audits'] as const;

export function VehicleDialog({ row, onClose }: { row: VehicleRow; onClose(): void }) {
  const { t, formatDate, formatMileage } = useLocale();
  const [isAssigning, setIsAssigning] = useState(false);
  if (isAssigning) return <AssignDriversDialog row={row} onClose={onClose} />;

  const { vehicle, mileageKm, inspectionDue, drivers, openRecalls } = row;
  const search = vehicle.plate ?? vehicle.nickname ?? vehicle.model;
  const backdropStyle = { '--backdrop': getVehicleArtwork(vehicle).backdrop } as CSSProperties;
  const facts = [
    {
      label: t('vehicles.fields.mileageKm'),
      value: mileageKm === null ? null : formatMileage(mileageKm),
    },
    {
      label: t('vehicles.fields.inspectionDue'),
      value: inspectionDue && formatDate(inspectionDue, 'monthYear'),
    },
    {
      label: t('fleet.members.title'),
      value: drivers.map(({ name }) => name).join(', ') || t('fleet.members.noDriver'),
    },
  ];
  const footer = (
    <>
      <div className="row grow">
        {RELATED_PAGES.map((name) => (
          <a
            key={name}
            className="button secondary"
            href={buildPageHref(name, { search, vehicleId: vehicle.id })}
          >
            <span className="button-label">{t(`dashboard.${name}.title`)}</span>
          </a>
        ))}
      </div>
      <Button variant="primary" onClick={() => setIsAssigning(true)}>
        {t('fleet.members.assignDrivers')}
      </Button>
    </>
  );

  return (
    <Dialog title={getVehicleName(vehicle)} footer={footer} onClose={onClose}>
      <div className="vehicle-picture backdrop" style={backdropStyle}>
        {vehicle.plate && <NumberPlate plate={vehicle.plate} />}
        <VehicleDrawing vehicle={vehicle} />
      </div>
      <FactList facts={facts} />
      {openRecalls.length > 0 && <OpenRecallList recalls={openRecalls} />}
    </Dialog>
  );
}
