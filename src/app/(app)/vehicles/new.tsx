import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { SwitchRow } from '@/components/ui/switch-row';
import { VehicleForm } from '@/components/vehicles/form/vehicle-form';
import { useDatabase } from '@/lib/database/database';
import { showToast } from '@/lib/feedback/toast-store';
import { createFleetVehicle } from '@/lib/fleet/create-fleet-vehicle';
import { useAddsToFleet, useGarageScope } from '@/lib/fleet/garage-scope';
import { useEditableOrganization } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';
import { addPhoto } from '@/lib/photos/local-photos';
import { usePhotoFiles } from '@/lib/photos/use-photos';
import { createRecord } from '@/lib/sync/records';
import { openVehicle } from '@/lib/vehicles/navigation';
import { useVehicleDraft } from '@/lib/vehicles/vehicle-draft';
import { FREE_VEHICLE_LIMIT, useIsVehicleLimitReached } from '@/lib/vehicles/vehicle-limit';
import type { VehicleValues } from '@/lib/vehicles/vehicle-schema';

export default function NewVehicleScreen() {
  const { method } = useLocalSearchParams<{ method?: string }>();
  const { t } = useLocale();
  const database = useDatabase();
  const photoFiles = usePhotoFiles();
  const draft = useVehicleDraft();
  const organization = useEditableOrganization();
  const { setScope } = useGarageScope();
  const addsToFleet = useAddsToFleet();
  const isLimitReached = useIsVehicleLimitReached() && !addsToFleet;
  const [storesRegistration, setStoresRegistration] = useState(false);
  // A retry after a lost response sends the same id, so it adds no second fleet vehicle.
  const [requestId] = useState(() => randomUUID());

  async function saveVehicle(values: VehicleValues) {
    const vehicleId = addsToFleet
      ? await createFleetVehicle(database, { ...values, requestId })
      : createRecord(database, 'vehicle', { ...values, isSold: false });
    if (draft.registrationPhoto && storesRegistration) {
      const photo = { vehicleId, kind: 'reg_doc', sourceUri: draft.registrationPhoto.uri } as const;
      await addPhoto(database, photoFiles, photo).catch(() =>
        showToast(t('photos.saveFailed'), 'danger'),
      );
    }
    router.dismissAll();
    openVehicle(vehicleId);
  }

  return (
    <VehicleForm
      title={t('vehicleForm.newTitle')}
      draft={draft}
      startsWithTypeCode={method === 'type-code'}
      onSave={saveVehicle}
    >
      {organization && (
        <Panel>
          <SwitchRow
            label={t('fleet.addToFleet')}
            description={t('fleet.addToFleetHint', { name: organization.name })}
            value={addsToFleet}
            onChange={(isOn) => setScope(isOn ? 'fleet' : 'personal')}
          />
        </Panel>
      )}
      {isLimitReached && (
        <Notice
          status="warning"
          title={t('garage.limit.title')}
          message={t('garage.limit.deviceOnly', { limit: FREE_VEHICLE_LIMIT })}
        />
      )}
      {draft.registrationPhoto && (
        <Panel>
          <SwitchRow
            label={t('vehicleForm.storeRegistration')}
            description={t('vehicleForm.storeRegistrationHint')}
            value={storesRegistration}
            onChange={setStoresRegistration}
          />
        </Panel>
      )}
    </VehicleForm>
  );
}
