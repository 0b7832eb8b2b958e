import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';

import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import type { RecallCheck } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { getKbaStatus } from '@/lib/recalls/verdict';
import type { MakeModelYear } from '@/lib/vehicle-names/make-model-year';
import { canEditVehicle } from '@/lib/vehicles/permissions';
import { useVehicle, type Vehicle } from '@/lib/vehicles/use-vehicles';

interface UnlistedNameNoticeProps {
  car: MakeModelYear;
  vehicleId: string | undefined;
  check: RecallCheck;
}

function openCarForm(car: MakeModelYear, vehicle: Vehicle | null): void {
  if (vehicle && canEditVehicle(vehicle)) router.replace(`/vehicles/${vehicle.id}/edit`);
  else router.dismissTo({ pathname: '/recalls', params: { ...car } });
}

/** Explains a make or model that the KBA does not list, and offers similar names. */
export function UnlistedNameNotice({ car, vehicleId, check }: UnlistedNameNoticeProps) {
  const { t } = useLocale();
  const vehicle = useVehicle(vehicleId);
  const kbaStatus = getKbaStatus(check.sources);
  if (kbaStatus !== 'make_not_listed' && kbaStatus !== 'model_not_listed') return null;

  const field = kbaStatus === 'make_not_listed' ? 'make' : 'model';
  const recognizedName = field === 'make' ? check.recognizedMake : check.recognizedModel;
  const suggestions = check.sources
    .filter(({ status }) => status === kbaStatus)
    .flatMap((report) => report.suggestions);
  return (
    <>
      <Notice
        status="info"
        message={t(`recalls.unlisted.${recognizedName ? 'knownName' : 'unknownName'}`, {
          name: car[field],
        })}
      />
      <List bordered>
        {[...new Set(suggestions)].map((name) => (
          <ListRow
            key={name}
            icon={Search}
            title={t(`recalls.unlisted.${recognizedName ? 'similarName' : 'correction'}`, { name })}
            onPress={() => router.setParams({ [field]: name })}
          />
        ))}
        <ListRow
          icon={Pencil}
          title={t('recalls.unlisted.change')}
          onPress={() => openCarForm(car, vehicle)}
        />
      </List>
    </>
  );
}
