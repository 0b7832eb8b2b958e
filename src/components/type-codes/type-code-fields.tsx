import { Keyboard } from 'react-native';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import type { VehicleFormApi } from '@/lib/vehicles/vehicle-schema';

import { TypeCodeField } from './type-code-field';

export function TypeCodeFields({ form }: { form: VehicleFormApi }) {
  return (
    <Row gap="md" align="flex-start">
      <Column grow>
        <TypeCodeField form={form} name="hsn" onComplete={() => form.setFocus('tsn')} />
      </Column>
      <Column grow>
        <TypeCodeField form={form} name="tsn" onComplete={Keyboard.dismiss} />
      </Column>
    </Row>
  );
}
