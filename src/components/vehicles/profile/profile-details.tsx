import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { FactList } from '@/components/ui/fact-list';
import { Row } from '@/components/ui/row';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatCustomFieldValue } from '@/lib/vehicles/custom-fields';
import { openCustomFieldForm, openVehicleEditor } from '@/lib/vehicles/navigation';
import { canEditVehicle } from '@/lib/vehicles/permissions';
import { buildDetailFacts } from '@/lib/vehicles/profile-facts';
import { useCustomFields } from '@/lib/vehicles/use-custom-fields';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function ProfileDetails({ vehicle }: { vehicle: Vehicle }) {
  const locale = useLocale();
  const isEditable = canEditVehicle(vehicle);
  const customFacts = useCustomFields(vehicle.id).map((field) => ({
    label: field.label,
    value: formatCustomFieldValue(field, locale),
    onPress: isEditable ? () => openCustomFieldForm(vehicle.id, field.id) : undefined,
  }));
  return (
    <Column gap="md">
      <FactList facts={[...buildDetailFacts(vehicle, locale), ...customFacts]} />
      {isEditable && (
        <Row align="stretch">
          <Button
            label={locale.t('common.edit')}
            icon={Pencil}
            variant="secondary"
            compact
            grow
            onPress={() => openVehicleEditor(vehicle.id)}
          />
          <Button
            label={locale.t('profile.customField.add')}
            icon={Plus}
            variant="secondary"
            compact
            grow
            onPress={() => openCustomFieldForm(vehicle.id)}
          />
        </Row>
      )}
    </Column>
  );
}
